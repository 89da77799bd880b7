import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ImageViewer } from '../../../../components/files/ImageViewer';
import { StoredImage } from '../../../../components/files/StoredImage';
import { Icon } from '../../../../components/Icon';
import { Stack } from '../../../../components/Layout';
import { Touchable } from '../../../../components/Touchable';
import { keptPictureUri } from '../../../../services/articleFiles';
import { colors, radius, space } from '../../../../theme';
import { Prose } from './Prose';

const TALLEST_RATIO = 2 / 3;

export function Picture({ block: { key, description } }) {
  const [aspectRatio, setAspectRatio] = useState(3 / 2);
  const [enlarged, setEnlarged] = useState(false);
  const uri = useMemo(() => keptPictureUri(key), [key]);
  const image = { fileKey: key, uri, alt: description };
  const fitTo = ({ source }) =>
    setAspectRatio(Math.max(TALLEST_RATIO, source.width / source.height));
  return (
    <Stack gap="xs">
      <Touchable aria-label={`Enlarge picture: ${description}`} onPress={() => setEnlarged(true)}>
        <StoredImage
          {...image}
          contentFit="contain"
          onLoad={fitTo}
          style={[styles.image, { aspectRatio }]}
        />
        <View style={styles.hint}>
          <Icon name="zoom-in" color={colors.onPrimary} />
        </View>
      </Touchable>
      <Prose aria-hidden spans={[{ text: description }]} larger={-2} color={colors.muted} />
      {enlarged && (
        <ImageViewer {...image} caption={description} onClose={() => setEnlarged(false)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: radius.field, backgroundColor: colors.inset },
  hint: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
});
