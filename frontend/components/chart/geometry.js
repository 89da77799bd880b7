import { summarise } from '../../../domain/series';

// The margins that chart-kit keeps around its plot; the left one is beside the axis labels.
const MARGIN = { top: 16, right: 18, bottom: 12, left: 18 };
// Sideways distance counts for more, but a tap near a spike still picks the spike.
const VERTICAL_WEIGHT = 0.3;

export function valueRange(points, band) {
  const ends = [band?.low, band?.high].filter(Number.isFinite);
  const { min, max } = summarise([...points.flatMap((point) => point.values), ...ends]);
  const room = (max - min) * 0.12 || Math.abs(max) * 0.05 || 1;
  return [min < 0 ? min - room : Math.max(0, min - room), max + room];
}

export const plotBox = (width, height, labelWidth) => ({
  left: MARGIN.left + labelWidth,
  right: width - MARGIN.right,
  top: MARGIN.top,
  bottom: height - MARGIN.bottom,
});

export function nearestPoint(points, box, [low, high], tap) {
  const start = points[0].time;
  const span = points.at(-1).time - start || 1;
  const distances = points.map(({ time, values }) => {
    const x = box.left + ((time - start) / span) * (box.right - box.left);
    const ys = values.map(
      (value) => box.bottom - ((value - low) / (high - low)) * (box.bottom - box.top),
    );
    const dy = Math.min(...ys.map((y) => Math.abs(y - tap.y)));
    return Math.hypot(x - tap.x, dy * VERTICAL_WEIGHT);
  });
  return distances.indexOf(Math.min(...distances));
}
