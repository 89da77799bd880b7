import { FlatList, Platform, View } from 'react-native';
import { itemsOf } from '../services/queries';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Stack } from './Layout';
import { QueryState, readableData } from './QueryState';
import { useColumnStyle } from './Screen';

// A whole screen over a listQuery, with endless scroll. `items` overrides the rows, to add unsent ones.
export function PagedList({ query, items, header, footer, empty, renderItem, width, ...props }) {
  const rows = items ?? itemsOf(readableData(query));
  const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });

  return (
    <FlatList
      data={rows}
      // On web the list's window can stay at its first ten rows, hiding the rest, so all are drawn.
      initialNumToRender={Platform.OS === 'web' ? Math.max(rows.length, 1) : undefined}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      tabIndex={0}
      contentContainerStyle={useColumnStyle(width)}
      onEndReached={() => !query.isError && loadMore()}
      ListHeaderComponent={header ? <Stack gap="lg">{header}</Stack> : null}
      ListFooterComponent={
        <Stack gap="lg">
          <QueryState query={query}>
            {() => (rows.length ? <View /> : <EmptyState {...empty} />)}
          </QueryState>
          {query.hasNextPage && (
            <Button
              variant="outlined"
              label="Show more"
              busy={query.isFetchingNextPage}
              onPress={loadMore}
            />
          )}
          {footer}
        </Stack>
      }
      {...props}
    />
  );
}
