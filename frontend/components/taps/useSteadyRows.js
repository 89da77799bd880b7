import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { today } from '../../services/dates';
import { checkForMovement } from './movement';
import { sameValues, SteadyRow } from './SteadyRow';

// `held` is a list of { key, item, at }, in the order of `at`.
function orderOf(keys, held) {
  const order = keys.filter((key) => !held.some((each) => each.key === key));
  for (const { key, at } of held) order.splice(at, 0, key);
  return order;
}

function without(held, key) {
  const leaving = held.find((each) => each.key === key);
  if (!leaving) return held;
  return held
    .filter((each) => each !== leaving)
    .map((each) => (each.at > leaving.at ? { ...each, at: each.at - 1 } : each));
}

// The rows of `query`'s `items`, each { key, view }. A row ignores taps for a moment after it has
// come or moved, and one that is being decided keeps its place.
export function useSteadyRows({ query, items, renderItem, keyExtractor = (item) => item.id }) {
  const [held, setHeld] = useState([]);
  // An item that moved between the loads of two pages is on both.
  const byKey = new Map(items.map((item) => [keyExtractor(item), item]));
  const order = orderOf([...byKey.keys()], held);

  const shown = useRef(null);
  useLayoutEffect(() => {
    shown.current = { byKey, order };
    checkForMovement();
  });

  const hold = useCallback((key) => {
    const place = { key, item: shown.current.byKey.get(key), at: shown.current.order.indexOf(key) };
    setHeld((all) =>
      [...all.filter((each) => each.key !== key), place].sort((a, b) => a.at - b.at),
    );
  }, []);
  const release = useCallback((key) => setHeld((all) => without(all, key)), []);

  // Rows are drawn again on a new `day`, since they may say "Today".
  const day = today();
  return order.map((key) => {
    const item = byKey.get(key);
    const { type, props } = item ? renderItem(item) : {};
    const decided = held.find((each) => each.key === key);
    const behind = Boolean(decided) && query.isFetching && sameValues(decided.item, item);
    const row = { id: key, Card: type, props, hold, release, gone: !item, behind, day };
    return { key, view: <SteadyRow key={key} {...row} /> };
  });
}
