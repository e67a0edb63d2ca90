import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dimensions, radii, spacing, useAppTheme } from '../design';
import { Panel } from './Panel';

/** Stands in for a list during its first load. */
export function Skeleton({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useTranslation();
  const fill = { backgroundColor: useAppTheme().colors.divider };

  return (
    <Panel accessible role="progressbar" aria-label={t('common.loading')} style={styles.panel}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.circle, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: '75%' }, fill]} />
            <View style={[styles.line, { width: '45%' }, fill]} />
          </View>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.extraLarge },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  circle: { width: dimensions.avatar, height: dimensions.avatar, borderRadius: radii.round },
  lines: { flex: 1, gap: spacing.small },
  line: { height: 12, borderRadius: radii.round },
});
