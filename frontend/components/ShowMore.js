import { Button } from './Button';

// The next page of a listQuery, while there is one.
export function ShowMore({ query }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="outlined"
      label="Show more"
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage({ cancelRefetch: false })}
    />
  );
}
