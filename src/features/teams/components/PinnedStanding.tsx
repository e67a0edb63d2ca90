import type { RankedStanding } from '@twende/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useAppTheme } from '../../../shared/design';
import { StandingRow } from './StandingRow';

/** Keeps the user's team in view under the list while its row is off screen or not loaded. */
export function PinnedStanding({ standing }: { standing: RankedStanding }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <StandingRow standing={standing} variant="pinned" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: spacing.large },
});
