import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { today } from '../services/dates';
import { itemsOf } from '../services/queries';
import { EmptyState } from './EmptyState';
import { Stack } from './Layout';
import { QueryState, readableData } from './QueryState';
import { RowList } from './RowList';
import { ShowMore } from './ShowMore';

// A row that moves up makes new objects of all that it passes, so rows are compared by value.
// They are also drawn again on a new `day`, since they may say "Today".
const Row = memo(
  function Row({ Card, props }) {
    return <Card {...props} />;
  },
  (before, after) => replaceEqualDeep(before, after) === before,
);

function rowsOf(items, keyExtractor, renderItem) {
  const day = today();
  // An item that moved between the loads of two pages is on both.
  const byKey = new Map(items.map((item) => [keyExtractor(item), item]));
  return [...byKey].map(([key, item]) => {
    const { type, props } = renderItem(item);
    return { key, view: <Row Card={type} props={props} day={day} /> };
  });
}

// A whole screen over a listQuery, with endless scroll. `items` overrides the rows, to add unsent ones.
export function PagedList(props) {
  const {
    query,
    items,
    header,
    footer,
    empty,
    renderItem,
    keyExtractor = (item) => item.id,
  } = props;
  const rows = rowsOf(items ?? itemsOf(readableData(query)), keyExtractor, renderItem);
  const mayLoadMore = query.hasNextPage && query.fetchStatus === 'idle' && !query.isError;
  const state = (
    <QueryState query={query}>{() => rows.length === 0 && <EmptyState {...empty} />}</QueryState>
  );
  // Under a long list, nobody would see that it is out of date.
  const stale = query.isRefetchError;

  return (
    <RowList
      rows={rows}
      onEndReached={mayLoadMore ? () => query.fetchNextPage({ cancelRefetch: false }) : undefined}
      header={
        header || stale ? (
          <Stack gap="lg">
            {header}
            {stale && state}
          </Stack>
        ) : null
      }
      footer={
        <Stack gap="lg">
          {!stale && state}
          <ShowMore query={query} />
          {footer}
        </Stack>
      }
    />
  );
}
