import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { View } from 'react-native';
import { colors } from '../theme';

// The box holds its place while the font loads. Icons are decoration: a word stands beside each.
export function Icon({ name, size = 24, color = colors.primary }) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={color} />
    </View>
  );
}
