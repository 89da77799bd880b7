import { scalable } from './textScale';

export { scalable, useTextScale } from './textScale';

export const colors = {
  page: '#F1E3D3',
  pageLight: '#F8E8D8',
  card: '#FFFFFF',
  inset: '#F8F0E8',
  primary: '#690B22',
  onPrimary: '#FFFFFF',
  text: '#1B4D3E',
  muted: '#555555',
  accent: '#E07A5F',
  outline: '#8A7468',
  divider: '#E6D8C8',
  danger: '#B71C1C',
  scrim: 'rgba(30, 10, 14, 0.6)',
  black: '#000000',
};

// Wine and red are easily confused, so a tone always comes with its icon and a word.
export const tones = {
  info: { color: colors.text, background: colors.inset, icon: 'info-outline' },
  good: { color: '#2E7D32', background: '#E8F5E9', icon: 'check-circle' },
  advisory: { color: '#8A4B00', background: '#FFF3E0', icon: 'error-outline' },
  error: { color: colors.danger, background: '#FDECEA', icon: 'error' },
  critical: { color: '#FFFFFF', background: '#C62828', icon: 'warning' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { field: 12, card: 16, sheet: 20, pill: 24 };
export const shadow = { boxShadow: '0 2px 8px rgba(105, 11, 34, 0.10)' };
export const TARGET = 48;
export const widths = { cramped: 240, form: 440, column: 720, wide: 1200, desktop: 900 };

export const textSize = (size, leading = 1.4) => ({
  fontSize: scalable(size),
  lineHeight: scalable(Math.round(size * leading)),
});

export const type = {
  display: { ...textSize(30, 1.2), fontWeight: '700', color: colors.primary },
  title: { ...textSize(24, 1.25), fontWeight: '700', color: colors.primary },
  heading: { ...textSize(19, 1.3), fontWeight: '700', color: colors.primary },
  figure: { ...textSize(21, 1.3), fontWeight: '700', color: colors.primary },
  strong: { ...textSize(17), fontWeight: '700', color: colors.text },
  body: { ...textSize(17), color: colors.text },
  muted: { ...textSize(16), color: colors.muted },
};
