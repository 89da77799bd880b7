import { PagedList } from '../components/PagedList';
import { ContentCard } from '../modules/content/components/ContentCard';
import {
  emptyFeed,
  LearnHeader,
  ShareStoryButton,
} from '../modules/content/components/LearnHeader';
import { useLearn } from '../modules/content/hooks/useLearn';

export function LearnScreen() {
  const learn = useLearn();
  return (
    <PagedList
      query={learn.query}
      header={<LearnHeader {...learn} />}
      footer={learn.filters.adviser && <ShareStoryButton />}
      empty={emptyFeed(learn)}
      renderItem={(item) => <ContentCard item={item} />}
    />
  );
}
