import { DefaultTheme, type Theme } from '@react-navigation/native';

import { useAppTheme } from '../shared/design';

export function useNavigationTheme(): Theme {
  const { dark, colors } = useAppTheme();
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };
}
