import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../hooks/useIsCramped';
import { colors, radius, shadow, space } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Card({ title, icon, action, inset, style, children, ...props }) {
  const Surface = props.onPress ? Touchable : View;
  const cramped = useIsCramped();
  const look = [styles.card, inset ? styles.inset : styles.raised, cramped && styles.tight];
  return (
    <Surface {...props} style={[look, style]}>
      {title && (
        <Row wrap spread>
          <Row style={styles.title}>
            {icon && !cramped && <Icon name={icon} />}
            <Text variant="heading">{title}</Text>
          </Row>
          {action}
        </Row>
      )}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  raised: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.card, ...shadow },
  inset: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.inset },
  tight: { paddingHorizontal: space.md },
  title: { flexShrink: 1 },
});
