import { itemsOf } from '../services/queries';
import { EmptyState } from './EmptyState';
import { Stack } from './Layout';
import { QueryState, readableData } from './QueryState';
import { RowList } from './RowList';
import { ShowMore } from './ShowMore';
import { useSteadyRows } from './taps/useSteadyRows';

// A whole screen over a listQuery, with endless scroll. `items` overrides the rows, to add unsent ones.
export function PagedList({ query, items, header, footer, empty, renderItem, keyExtractor }) {
  const rows = useSteadyRows({
    query,
    items: items ?? itemsOf(readableData(query)),
    renderItem,
    keyExtractor,
  });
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
