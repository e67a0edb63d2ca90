import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps, StyleSheet } from 'react-native';

import { type ColorName, useAppTheme } from '../design';
import { useAction } from '../hooks';

interface RefreshControlOptions {
  /** The spinner's colour on iOS, where it has no background of its own. */
  tint?: ColorName;
  topOffset?: number;
}

/** Returns the element for a list's `refreshControl`. It spins only for the user's own pull. */
export function useRefreshControl(
  onRefresh: () => Promise<unknown>,
  { tint = 'primary', topOffset = 0 }: RefreshControlOptions = {},
): ReactElement<RefreshControlProps> {
  const { colors } = useAppTheme();
  const refresh = useAction(onRefresh);
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={colors[tint]}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      progressViewOffset={topOffset}
      style={styles.aboveContent}
    />
  );
}

const styles = StyleSheet.create({ aboveContent: { zIndex: 1 } });
