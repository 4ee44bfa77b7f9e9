import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { color, FONT } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: 2,
  fonts: configureFonts({ config: { fontFamily: FONT } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: color.primary,
    secondaryContainer: color.tint,
    background: color.page,
    surface: color.page,
    error: color.danger,
    elevation: { ...MD3LightTheme.colors.elevation, level3: color.page },
  },
};
