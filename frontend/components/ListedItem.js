import { useEffect } from 'react';
import { EmptyState, Loading } from './EmptyState';
import { QueryState } from './QueryState';

// Draws `children(item)` for the row of a listQuery with this id, reading on until it is found.
export function ListedItem({ query, items, id, children }) {
  const item = items.find((each) => each.id === id);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const readOn = !item && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (readOn) fetchNextPage();
  }, [readOn, fetchNextPage]);

  if (item) return children(item);
  return (
    <QueryState query={query}>
      {() =>
        isFetching || readOn ? (
          <Loading />
        ) : (
          <EmptyState
            icon="search-off"
            message="We could not find this. It may have been removed."
          />
        )
      }
    </QueryState>
  );
}
