import { StyleSheet, View } from 'react-native';
import { colors, space, TARGET, useTextScale } from '../theme';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

// A line inside a Card. Children go under the detail; with onPress it is a button with a chevron.
export function ListRow({
  icon,
  title,
  titleVariant = 'strong',
  detail,
  trailing,
  children,
  ...props
}) {
  const Surface = props.onPress ? Touchable : View;
  const roomForIcon = useTextScale() < 1.5;
  return (
    <Surface {...props} style={styles.row}>
      {icon && roomForIcon && (
        <View style={styles.disc}>
          <Icon name={icon} />
        </View>
      )}
      <Stack gap="xs" grow>
        <Text variant={titleVariant}>{title}</Text>
        {Boolean(detail) && <Text variant="muted">{detail}</Text>}
        {children}
      </Stack>
      {trailing ?? (props.onPress && <Icon name="chevron-right" color={colors.muted} />)}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TARGET },
  disc: { padding: 10, borderRadius: TARGET / 2, backgroundColor: colors.inset },
});
