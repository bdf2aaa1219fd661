import { DefaultTheme } from '@react-navigation/native';
import { MD3LightTheme } from 'react-native-paper';
import { colors } from './tokens';

export const paperTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onSurface: colors.text,
    surfaceVariant: colors.track,
    outlineVariant: colors.divider,
    error: colors.emergency,
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};
