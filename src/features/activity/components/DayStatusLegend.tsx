import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Panel } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import type { EventDay } from '../utils/eventDays';
import { DayStatusBadge } from './DayStatusBadge';

/** Explains each badge that appears among `days`. */
export function DayStatusLegend({ days }: { days: EventDay[] }): ReactNode {
  const { t } = useTranslation();
  const statuses = [...new Set(days.map((day) => day.status))].filter(
    (status) => status !== 'counted',
  );
  if (statuses.length === 0) return null;

  return (
    <Panel>
      {statuses.map((status) => (
        <View key={status} accessible style={styles.entry}>
          <DayStatusBadge status={status} />
          <AppText variant="caption" color="secondaryText">
            {t(`days.explanation.${status}`)}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ entry: { alignItems: 'flex-start', gap: spacing.tiny } });
