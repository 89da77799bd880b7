import { Button } from './Button';

// The next page of a listQuery, while there is one.
export function ShowMore({ query, label = 'Show more' }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="outlined"
      label={label}
      busy={query.isFetching}
      onPress={() => query.fetchNextPage({ cancelRefetch: false })}
    />
  );
}
