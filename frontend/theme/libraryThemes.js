import { DefaultTheme } from '@react-navigation/native';
import { MD3LightTheme } from 'react-native-paper';
import { colors } from '.';

export const paperTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.divider,
    onSurface: colors.text,
    outline: colors.outline,
    outlineVariant: colors.divider,
    inverseSurface: colors.text,
    error: colors.danger,
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.divider,
  },
};
