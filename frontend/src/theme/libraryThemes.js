import { DefaultTheme as NavigationTheme } from '@react-navigation/native';
import { DefaultTheme as PaperTheme } from 'react-native-paper';
import { colors } from './tokens';

export const paperTheme = {
  ...PaperTheme,
  colors: {
    ...PaperTheme.colors,
    primary: colors.primary,
    onSurface: colors.text,
    surfaceVariant: colors.track,
    outlineVariant: colors.divider,
    error: colors.emergency,
  },
};

export const navigationTheme = {
  ...NavigationTheme,
  colors: { ...NavigationTheme.colors, primary: colors.primary, background: colors.background },
};
