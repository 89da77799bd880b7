import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSearch } from '../../../hooks/useSearch';
import { doctorsQuery } from '../../../services/doctors';

function emptyMessage(q, following) {
  if (q) return 'No doctor matches. Try part of a name, a hospital or a department.';
  return following
    ? 'You follow no doctor yet. Open a doctor’s page to follow them.'
    : 'No doctor has joined yet. Ask yours to sign up.';
}

export function useDoctors() {
  const { q, box } = useSearch();
  const [following, setFollowing] = useState(false);
  const query = useInfiniteQuery({
    ...doctorsQuery({ q, following }),
    placeholderData: keepPreviousData,
  });
  const empty = { icon: 'person-search', message: emptyMessage(q, following) };
  return { query, box, empty, filter: { value: following, onChange: setFollowing } };
}
