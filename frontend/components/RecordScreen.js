import { QueryState, readableData } from './QueryState';
import { Screen } from './Screen';

// For a page that scrolls by itself once its record has loaded.
export function RecordScreen({ query, children }) {
  const record = readableData(query);
  if (record) return children(record);
  return (
    <Screen>
      <QueryState query={query} />
    </Screen>
  );
}
