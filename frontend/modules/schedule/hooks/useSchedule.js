import { useInfiniteQuery } from '@tanstack/react-query';
import { readableData } from '../../../components/QueryState';
import { today } from '../../../services/dates';
import { itemsOf } from '../../../services/queries';
import { scheduleQuery } from '../../../services/schedule';

export function useSchedule(doctorId) {
  const query = useInfiniteQuery(scheduleQuery(doctorId));
  // The server keeps a day until it has ended everywhere, and a saved copy may be older still.
  const sessions = itemsOf(readableData(query)).filter(({ date }) => date >= today());
  return { query, sessions };
}
