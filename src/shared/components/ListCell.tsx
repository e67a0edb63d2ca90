import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useAppTheme } from '../design';

interface ListCellProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row's share of a rounded, divided list, so that the list can be virtualised. */
export function ListCell({ index, rowCount, children }: ListCellProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
      {children}
    </View>
  );
}

/** A rounded, divided list of a few fixed rows. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCell key={index} index={index} rowCount={rows.length}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { height: 1, marginHorizontal: spacing.large },
});
