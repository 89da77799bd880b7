import { useInfiniteQuery } from '@tanstack/react-query';
import { labReportsQuery, labTestsQuery } from '../../../services/labs';
import { itemsOf } from '../../../services/queries';

/** What the form draws from the patient's other reports. Offline, it is what the phone holds. */
export function useEarlierResults(editedId) {
  const reports = itemsOf(useInfiniteQuery(labReportsQuery()).data).filter(
    ({ id }) => id !== editedId,
  );
  const tests = itemsOf(useInfiniteQuery(labTestsQuery()).data);
  const latestOf = (code) => tests.find(({ testKey }) => testKey === code)?.latest;
  return {
    lastReport: reports.find(({ items }) => items.length > 0),
    lastUnitOf: (code) => latestOf(code)?.typed.unit,
    latestDateOf: (code) => (latestOf(code)?.reportId === editedId ? null : latestOf(code)?.date),
    creatinineHistory: [...reports]
      .reverse()
      .flatMap(({ date, items }) =>
        items.filter(({ code }) => code === 'creatinine').map((item) => ({ ...item, date })),
      ),
  };
}
