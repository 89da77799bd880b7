import { Circle, Path, Rect } from 'react-native-svg';
import { colors, tones } from '../../theme';

export const LINE_COLORS = [colors.primary, colors.text];
export const BAND = { color: tones.good.color, opacity: 0.14 };

// Lines and critical points differ in shape as well as colour: circle, square, large triangle.
export function Mark({ x, y, line, critical, testID }) {
  if (critical) {
    return (
      <Path
        testID={testID}
        d={`M ${x} ${y - 10} l 9 16 h -18 Z`}
        fill={tones.critical.background}
        stroke={colors.card}
        strokeWidth={1.5}
      />
    );
  }
  const fill = LINE_COLORS[line];
  return line === 0 ? (
    <Circle testID={testID} cx={x} cy={y} r={4.5} fill={fill} />
  ) : (
    <Rect testID={testID} x={x - 4} y={y - 4} width={8} height={8} fill={fill} />
  );
}

export const SelectionRing = ({ x, y }) => (
  <Circle cx={x} cy={y} r={12} fill="none" stroke={colors.muted} strokeWidth={2} />
);
