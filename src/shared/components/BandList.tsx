import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useAppTheme } from '../design';
import { ScreenStatusBar } from './ScreenStatusBar';
import { useRefreshControl } from './useRefreshControl';

interface BandListProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'keyExtractor' | 'onEndReached' | 'onViewableItemsChanged'
> {
  /** The content of the green band at the top. */
  band: ReactNode;
  /** The content between the band and the rows. */
  header: ReactNode;
  footer?: ReactNode;
  renderRow: (item: Item, index: number) => ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** A tab's virtualised list under a full-width green band that scrolls with it. */
export function BandList<Item>({
  band,
  header,
  footer,
  renderRow,
  onRefresh,
  ...listProps
}: BandListProps<Item>): ReactNode {
  const brandFill = { backgroundColor: useAppTheme().colors.brand };
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh, { tint: 'onBrand' });

  return (
    <>
      <ScreenStatusBar style="light" />
      <View style={[{ height: insets.top }, brandFill]} />
      <FlatList
        {...listProps}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <>
            <View style={[styles.overscroll, brandFill]} />
            <View style={[styles.band, brandFill]}>{band}</View>
            <View style={styles.section}>{header}</View>
          </>
        }
        renderItem={({ item, index }) => <View style={styles.row}>{renderRow(item, index)}</View>}
        ListFooterComponent={<View style={styles.section}>{footer}</View>}
      />
    </>
  );
}

const OVERSCROLL_HEIGHT = 1000;

const styles = StyleSheet.create({
  // Continues the band upward while iOS bounces the list.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
    width: '100%',
  },
  band: { padding: spacing.large, gap: spacing.medium },
  section: {
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    gap: spacing.medium,
  },
  row: { paddingHorizontal: spacing.large },
});
