import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import { type ColorName, darkColors, lightColors } from './colors';
import { fontFamilies } from './typography';

type Palette = Record<ColorName, string>;
type AppTheme = MD3Theme & { colors: Palette };

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
});

function buildTheme(base: MD3Theme, palette: Palette, inversePalette: Palette): AppTheme {
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      ...palette,
      onPrimaryContainer: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.primary,
      onBackground: palette.text,
      onSurface: palette.text,
      surfaceVariant: palette.divider,
      onSurfaceVariant: palette.secondaryText,
      outlineVariant: palette.divider,
      inverseSurface: inversePalette.surface,
      inverseOnSurface: inversePalette.text,
      inversePrimary: inversePalette.primary,
      backdrop: 'rgba(8, 14, 10, 0.6)',
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.surface,
        level5: palette.surface,
      },
    },
  };
}

export const themes = {
  light: buildTheme(MD3LightTheme, lightColors, darkColors),
  dark: buildTheme(MD3DarkTheme, darkColors, lightColors),
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
