import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ListCell,
  MessagePanel,
  SessionSyncStatus,
  StackScreen,
  useRefreshControl,
} from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useToday } from '../../../shared/hooks';
import { useSession } from '../../../shared/session';
import { DayRow } from '../components/DayRow';
import { DaysSummary } from '../components/DaysSummary';
import { DayStatusLegend } from '../components/DayStatusLegend';
import { StepsHelpButton } from '../components/StepsHelpButton';
import { useEventDays } from '../hooks/useEventDays';

export function DaysScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(useSession().runSync);
  const today = useToday();
  const days = useEventDays();
  const hasWalked = days.some((day) => day.distanceMeters > 0);

  return (
    <StackScreen title={t('days.title')}>
      <FlatList
        data={hasWalked ? days : []}
        keyExtractor={(day) => day.date}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
        ListHeaderComponent={
          <View style={styles.header}>
            <SessionSyncStatus showsOnlyFailure />
            {hasWalked ? (
              <DaysSummary days={days} />
            ) : (
              <MessagePanel
                icon="calendar-blank-outline"
                title={t('days.emptyTitle')}
                message={t('days.emptyMessage')}
              />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <ListCell index={index} rowCount={days.length}>
            <DayRow day={item} today={today} />
          </ListCell>
        )}
        ListFooterComponent={
          <View style={styles.footer}>
            <DayStatusLegend days={days} />
            <StepsHelpButton />
          </View>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.large },
  header: { gap: spacing.medium, paddingBottom: spacing.medium },
  footer: { gap: spacing.medium, paddingVertical: spacing.medium },
});
