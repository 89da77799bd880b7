import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../theme';

export function Avatar({ name, size = 48 }) {
  const words = name
    .replace(/^(dr|prof)\.?\s+/i, '')
    .trim()
    .split(/\s+/);
  const initials = words.slice(0, 2).map((word) => [...word][0]);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.38 }]}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.text },
  initials: { color: colors.onPrimary, fontWeight: '700' },
});
