import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListCell } from '../../../shared/components';
import { spacing } from '../../../shared/design';

interface RowListProps<Row> {
  header: ReactNode;
  rows: Row[];
  keyExtractor: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
}

/** The virtualised, rounded list of a screen without a tab bar. */
export function RowList<Row>({
  header,
  rows,
  keyExtractor,
  renderRow,
}: RowListProps<Row>): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.large;
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      data={rows}
      keyExtractor={keyExtractor}
      renderItem={({ item, index }) => (
        <ListCell index={index} rowCount={rows.length}>
          {renderRow(item)}
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.large },
  header: { gap: spacing.medium, marginBottom: spacing.medium },
});
