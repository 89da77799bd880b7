import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { StoredImage } from '../../../components/files/StoredImage';
import { Icon } from '../../../components/Icon';
import { keptPictureUri } from '../../../services/articleFiles';
import { colors } from '../../../theme';
import { coverColors } from '../../../theme/covers';
import { KIND_ICONS, TOPIC_ICONS } from '../labels';

// The id moves the sun and the hills, so that neighbours on one topic differ.
function Landscape({ id, palette }) {
  const [sun, left, right] = [0, 1, 2].map((at) => (parseInt(id?.[at], 16) || 0) / 15);
  const hill = (from, to) => `M0 ${from} C110 ${from - 45} 200 ${to + 35} 320 ${to} V160 H0Z`;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 160" preserveAspectRatio="xMidYMid slice">
      <Circle cx={sun < 0.5 ? 30 + sun * 110 : 180 + sun * 110} cy={58} r={24} fill={palette.far} />
      <Path d={hill(95 + left * 25, 75 + right * 25)} fill={palette.far} opacity={0.7} />
      <Path d={hill(150 - left * 20, 130 - right * 20)} fill={palette.near} />
    </Svg>
  );
}

// The drawing lies under the picture, and shows while that loads or cannot be had.
export function Cover({ item, small, style }) {
  const key = item.coverKey ?? item.posterKey;
  const uri = useMemo(() => key && keptPictureUri(key), [key]);
  const topic = item.topic ?? 'general';
  const palette = coverColors[topic];
  const disc = [styles.disc, { padding: small ? 8 : 16 }];
  const icon = item.kind === 'experience' ? KIND_ICONS.experience : TOPIC_ICONS[topic];
  const size = small ? 26 : 40;
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: palette.sky }, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Landscape id={item.id} palette={palette} />
      </View>
      <View style={disc}>
        <Icon name={icon} size={size} color={palette.ink} />
      </View>
      {key && <StoredImage fileKey={key} uri={uri} style={StyleSheet.absoluteFill} />}
      {item.kind === 'video' && (
        <View style={[disc, styles.play]}>
          <Icon name="play-arrow" size={size} color={colors.onPrimary} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  disc: { borderRadius: 40, backgroundColor: colors.card },
  play: { position: 'absolute', backgroundColor: colors.primary },
});
