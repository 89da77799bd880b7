import { useQuery } from '@tanstack/react-query';
import { mayEdit } from '../../../../domain/medications.js';
import { currentMedicationsQuery, medicationQuery } from '../../../services/medications';
import { itemsOf, queryClient } from '../../../services/queries';
import { useUser } from '../../../services/session';

// Starts from the patient's own list, so that it opens offline too.
export function useMedication(id) {
  const listed = queryClient.getQueryData(currentMedicationsQuery().queryKey);
  return useQuery({
    ...medicationQuery(id),
    initialData: itemsOf(listed).find((medication) => medication.id === id),
    // A copy from an earlier visit could show an older dose than the list does.
    gcTime: 0,
    meta: { keep: false },
  });
}

export function useMayEdit(medication) {
  const { role, adviser } = useUser();
  return mayEdit({ role, hasAdviser: Boolean(adviser) }, medication);
}
