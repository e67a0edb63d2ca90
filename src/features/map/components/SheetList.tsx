import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dimensions, spacing } from '../../../shared/design';
import { SheetTitle } from './SheetTitle';

export function SheetList({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <>
      <View style={styles.header}>
        <SheetTitle title={title} />
      </View>
      <View style={styles.rows}>{children}</View>
    </>
  );
}

const CLOSE_BUTTON_SPACE = dimensions.touchTarget + spacing.large;

const styles = StyleSheet.create({
  header: {
    minHeight: CLOSE_BUTTON_SPACE,
    marginRight: CLOSE_BUTTON_SPACE,
    justifyContent: 'center',
  },
  // Each row has its own gutter.
  rows: { marginHorizontal: -spacing.large },
});
