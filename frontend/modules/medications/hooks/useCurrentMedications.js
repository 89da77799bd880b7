import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { deviceClock } from '../../../../domain/calendar.js';
import { isActive } from '../../../../domain/medications.js';
import { readableData } from '../../../components/QueryState';
import { useNow } from '../../../hooks/useNow';
import { currentMedicationsQuery } from '../../../services/medications';
import { itemsOf } from '../../../services/queries';

const byName = (a, b) =>
  a.name.toLowerCase().localeCompare(b.name.toLowerCase()) ||
  String(a.times).localeCompare(String(b.times));

// `medications` is undefined until the list has loaded, which is not the same as an empty list.
export function useCurrentMedications(patientId) {
  const query = useInfiniteQuery(currentMedicationsQuery(patientId));
  const data = readableData(query);
  const today = deviceClock.dateAt(useNow());
  const medications = useMemo(
    () =>
      data &&
      itemsOf(data)
        // The patient's copy may have been saved days ago. A doctor's is fresh, from any time zone.
        .filter((medication) => patientId || isActive(medication, today))
        .sort(byName),
    [data, patientId, today],
  );
  return { query, medications };
}
