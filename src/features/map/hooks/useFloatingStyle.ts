import { StyleSheet, type ViewStyle } from 'react-native';

import { boxShadows, useAppTheme } from '../../../shared/design';

/** Separates a surface from the map. A shadow is invisible on the dark map, so that gets a border. */
export function useFloatingStyle(): ViewStyle {
  const { dark, colors } = useAppTheme();
  return dark
    ? { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.outline }
    : { boxShadow: boxShadows.floating };
}
