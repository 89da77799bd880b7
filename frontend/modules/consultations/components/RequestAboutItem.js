import { useQuery } from '@tanstack/react-query';
import { QueryState } from '../../../components/QueryState';
import { itemQuery } from '../../../services/content';
import { useUser } from '../../../services/session';
import { ItemPlace } from './ItemPlace';
import { RequestForm } from './RequestForm';

export function RequestAboutItem({ contentId, contentPosition }) {
  const { adviser } = useUser();
  // From a reloaded address, the position is text.
  const position = Math.max(0, Math.floor(Number(contentPosition) || 0));
  return (
    <QueryState query={useQuery(itemQuery(contentId))}>
      {({ kind, title, author }) => (
        <RequestForm
          doctors={[author]}
          doctorId={author.id}
          doctorHint={author.id !== adviser?.id && 'Asking makes you a follower of this doctor.'}
          about={{ contentId, contentPosition: position }}
        >
          <ItemPlace kind={kind} title={title} position={position} />
        </RequestForm>
      )}
    </QueryState>
  );
}
