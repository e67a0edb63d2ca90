import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { boxShadows, radii, spacing, useAppTheme } from '../design';

/** The rounded surface that groups a screen's content. */
export function Panel({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useAppTheme();
  return <View {...viewProps} style={[styles.panel, { backgroundColor: colors.surface }, style]} />;
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.large,
    gap: spacing.medium,
    borderRadius: radii.card,
    boxShadow: boxShadows.card,
  },
});
