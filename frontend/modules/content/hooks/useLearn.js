import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSearch } from '../../../hooks/useSearch';
import { feedQuery } from '../../../services/content';
import { copiesQuery, syncCopiesQuery } from '../../../services/savedCopies';
import { useUser } from '../../../services/session';
import { useRefusedProgressCleanUp } from './useProgress';

const matches = (item, { kind, topic, q = '' }) =>
  (item.saved || item.downloaded) &&
  (!kind || item.kind === kind) &&
  (!topic || item.topic === topic) &&
  `${item.title} ${item.body}`.toLowerCase().includes(q.toLowerCase());

export function useLearn() {
  const { adviser } = useUser();
  const search = useSearch();
  const [chosen, setChosen] = useState({ adviser: true });
  const filters = {
    adviser: (adviser && chosen.adviser) || undefined,
    saved: chosen.saved || undefined,
    kind: chosen.kind,
    topic: chosen.topic,
    q: search.q,
  };
  const feed = useInfiniteQuery(feedQuery(filters));
  const unreachable = Boolean(filters.saved) && (feed.isPaused || feed.isError);
  // Neither may redraw the whole feed each time that an item is opened above it.
  const copies = useQuery({ ...copiesQuery(), subscribed: unreachable }).data;
  useQuery({ ...syncCopiesQuery(), notifyOnChangeProps: [] });
  useRefusedProgressCleanUp();

  function choose(change) {
    // Saved items and stories are by anyone, so the doctor's filter would hide them.
    const widens = change.saved || change.kind === 'experience';
    setChosen({ ...chosen, ...(widens && { adviser: false }), ...change });
  }
  function showEverything() {
    setChosen({});
    if (!filters.adviser) search.box.onChange('');
  }

  const fromDevice = unreachable && copies;
  const items = fromDevice && copies.filter((item) => matches(item, filters));
  return {
    adviser,
    filters,
    choose,
    showEverything,
    searchBox: search.box,
    narrowed: Boolean(filters.saved || filters.kind || filters.topic || filters.q),
    query: fromDevice ? { data: { pages: [{ items }] } } : feed,
  };
}
