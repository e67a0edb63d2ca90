import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText, Badge, Panel, SessionSyncStatus, WrapRow } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useLocaleFormats } from '../../../shared/i18n';
import { JourneyBar, useJourney } from '../../milestones';

/** Scrolls when `style` limits its height and large text exceeds that. */
export function ProgressPanel({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { formatKm } = useLocaleFormats();
  const { totalMeters, next } = useJourney();

  return (
    <Panel style={[styles.panel, style]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <WrapRow>
          <AppText role="heading" variant="section">
            {t('map.walked', { km: formatKm(totalMeters) })}
          </AppText>
          {next ? (
            <Badge
              label={t('journey.distanceTo', {
                km: formatKm(next.remainingMeters),
                milestone: next.name,
              })}
            />
          ) : (
            <Badge icon="flag-checkered" label={t('journey.finished')} />
          )}
        </WrapRow>
        <JourneyBar />
        <SessionSyncStatus showsOnlyFailure />
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0 },
  content: {
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    gap: spacing.small,
  },
});
