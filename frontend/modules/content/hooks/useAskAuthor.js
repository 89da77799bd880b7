import { useGo } from '../../../navigation/useGo';
import { useUser } from '../../../services/session';

// Gives a function that starts a consultation about a place in the item, where one can be started.
export function useAskAuthor(item) {
  const go = useGo();
  if (useUser().role !== 'patient' || !item.author.isDoctor) return undefined;
  return (position) =>
    go.to('ConsultationRequest', {
      doctorId: item.authorId,
      contentId: item.id,
      contentPosition: Math.floor(position),
    });
}
