import { FlatList } from 'react-native';
import { useColumnStyle } from './Screen';
import { checkForMovement } from './taps/movement';

// A scrolling page of `rows`, each { key, view }, between a header and a footer.
export function RowList({ rows, header, footer, onEndReached }) {
  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => item.view}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={useColumnStyle()}
      onLayout={checkForMovement}
      onContentSizeChange={checkForMovement}
      onEndReached={onEndReached}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
