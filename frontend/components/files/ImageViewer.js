import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { Button } from '../Button';
import { FullScreen } from '../FullScreen';
import { Row } from '../Layout';
import { Text } from '../Text';
import { StoredImage } from './StoredImage';

const MOST_ZOOM = 4;

// Zoom is by button: pinching is hard with a fistula arm or stiff hands.
export function ImageViewer({ fileKey, uri, alt, caption, onClose }) {
  const [zoom, setZoom] = useState(1);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  return (
    <FullScreen label={alt} onClose={onClose}>
      <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        <ScrollView tabIndex={0}>
          <ScrollView horizontal tabIndex={0}>
            <StoredImage
              fileKey={fileKey}
              uri={uri}
              alt={alt}
              contentFit="contain"
              style={{ width: width * zoom, height: height * zoom }}
            />
          </ScrollView>
        </ScrollView>
      </View>
      {Boolean(caption) && (
        <ScrollView style={styles.caption} tabIndex={0}>
          <Text center color={colors.onPrimary}>
            {caption}
          </Text>
        </ScrollView>
      )}
      <Row wrap style={styles.controls}>
        <Button
          variant="outlined"
          icon="zoom-out"
          label="Smaller"
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <Button
          variant="outlined"
          icon="zoom-in"
          label="Larger"
          disabled={zoom === MOST_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </Row>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  caption: { flexGrow: 0, maxHeight: '25%', marginTop: space.md, paddingHorizontal: space.md },
  controls: { justifyContent: 'center', padding: space.md },
});
