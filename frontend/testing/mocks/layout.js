import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

const LINE = 24;

// Stands in for the phone's layout, as one column in which each text is a line high.
function offsetTop() {
  const nodes = screen.UNSAFE_root.findAll(() => true);
  const above = nodes.slice(
    0,
    nodes.findIndex((node) => node.type === View && node.instance === this),
  );
  return LINE * above.filter((node) => node.type === 'Text').length;
}

export const layOutInOneColumn = () =>
  Object.defineProperty(View.prototype, 'offsetTop', { get: offsetTop });
