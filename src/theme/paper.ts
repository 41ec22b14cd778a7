import { MD3LightTheme } from 'react-native-paper';
import { palette, tones } from './palette';

export const paperTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: tones.accent.strong,
    background: palette.page,
    surface: palette.card,
    onSurface: palette.text,
  },
};
