import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { itemQuery } from '../../../services/content';
import { copiesQuery } from '../../../services/savedCopies';

const PATIENCE_MS = 1500;

// The item as a query, falling back on the saved copy. What the device holds may not know the
// place reached on another, so the server gets a moment to answer before that is shown.
export function useItem(id) {
  const query = useQuery({ ...itemQuery(id), refetchOnMount: 'always' });
  const copy = useQuery(copiesQuery()).data?.find((item) => item.id === id);
  const [waited, setWaited] = useState(false);
  const settled = waited || query.isFetchedAfterMount || query.isPaused;
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), settled ? 0 : PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [settled]);
  return settled ? { ...query, data: query.data ?? copy } : { isPaused: false, isError: false };
}
