import { useInfiniteQuery } from '@tanstack/react-query';
import { PagedList } from '../components/PagedList';
import { NewContent } from '../modules/authoring/components/NewContent';
import { OwnContentCard } from '../modules/authoring/components/OwnContentCard';
import { feedQuery } from '../services/content';

export function PublishScreen() {
  return (
    <PagedList
      query={useInfiniteQuery(feedQuery({ mine: true }))}
      header={<NewContent />}
      empty={{
        icon: 'edit-note',
        message: 'What you publish is free to everyone, and your own patients see it first.',
      }}
      renderItem={(item) => <OwnContentCard item={item} />}
    />
  );
}
