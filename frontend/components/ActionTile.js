import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

// One cell of a Grid of quick actions.
export function ActionTile({ icon, label, ...props }) {
  return (
    <Card {...props} style={styles.tile}>
      <Icon name={icon} size={32} />
      <Text variant="strong" center>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
});
