import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Row } from '../Layout';
import { Text } from '../Text';
import { BAND, Mark } from './marks';

const SIZE = 20;
const centre = { x: SIZE / 2, y: SIZE / 2 + 1 };

const Entry = ({ label, children }) => (
  <Row gap="xs" style={{ maxWidth: '100%' }}>
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        {children}
      </Svg>
    </View>
    <Text variant="muted">{label}</Text>
  </Row>
);

export function ChartKey({ lines, band, hasCritical }) {
  if (lines.length === 1 && !band && !hasCritical) return null;
  return (
    <Row wrap>
      {lines.length > 1 &&
        lines.map((label, line) => (
          <Entry key={label} label={label}>
            <Mark {...centre} line={line} />
          </Entry>
        ))}
      {hasCritical && (
        <Entry label="Critical">
          <Mark {...centre} critical />
        </Entry>
      )}
      {band && (
        <Entry label={band.label}>
          <Rect width={SIZE} height={SIZE} rx={4} fill={BAND.color} opacity={BAND.opacity} />
        </Entry>
      )}
    </Row>
  );
}
