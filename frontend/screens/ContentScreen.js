import { useState } from 'react';
import { QueryState, readableData } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { ItemView } from '../modules/content/components/ItemView';
import { useItem } from '../modules/content/hooks/useItem';
import { knownVideoCard } from '../services/content';

function Item({ id, courseId, position }) {
  const query = useItem(id);
  const item = readableData(query);
  const [card] = useState(() => knownVideoCard(id));
  const shown = item ?? (query.isFetchedAfterMount || query.isPaused ? undefined : card);
  const startAt = Number(position) >= 0 ? Number(position) : undefined;
  if (shown) return <ItemView item={shown} isCard={!item} courseId={courseId} startAt={startAt} />;
  return (
    <Screen>
      <QueryState query={query} />
    </Screen>
  );
}

// A link can change the id of a screen that is already open.
export function ContentScreen({ route: { params } }) {
  return <Item key={params.id} {...params} />;
}
