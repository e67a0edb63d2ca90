import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../design';

/** Spreads its children along one line, and wraps them when large text leaves no room. */
export function WrapRow({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
    rowGap: spacing.tiny,
  },
});
