import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSearch } from '../../../hooks/useSearch';
import { verificationsQuery } from '../../../services/verifications';

const QUEUES = [
  { value: 'pending', label: 'Waiting', whenEmpty: 'No doctor is waiting to be verified.' },
  { value: 'verified', label: 'Verified', whenEmpty: 'No doctor has been verified yet.' },
  { value: 'rejected', label: 'Rejected', whenEmpty: 'No doctor has been rejected.' },
  { value: 'unreachable', label: 'Not reachable', whenEmpty: 'No alert message has failed.' },
];

export function useVerifications() {
  const [state, setState] = useState('pending');
  const { q, box } = useSearch();
  const { whenEmpty } = QUEUES.find((queue) => queue.value === state);
  return {
    query: useInfiniteQuery(verificationsQuery(state, q)),
    chips: { options: QUEUES, value: state, onChange: setState },
    box,
    emptyMessage: q ? 'Nobody in this list matches your search.' : whenEmpty,
  };
}
