import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Icon, ListRow, Panel } from '../../../shared/components';
import { getMilestoneScene, radii, spacing } from '../../../shared/design';
import { useLocaleFormats } from '../../../shared/i18n';
import { type JourneyMilestone, useArrivalForecast, useJourney } from '../../milestones';

export function NextMilestonePanel({ milestone }: { milestone: JourneyMilestone }): ReactNode {
  const { t } = useTranslation();
  const { formatKm } = useLocaleFormats();
  const navigation = useNavigation();
  const { lastReached } = useJourney();
  const forecast = useArrivalForecast(milestone.remainingMeters);

  function describeForecast(): string {
    if (!forecast) return lastReached ? t('home.forecast.next') : t('home.forecast.first');
    if (forecast.kind === 'onDay') return t('home.forecast.onDay', { day: forecast.day });
    return t(`home.forecast.${forecast.kind}`);
  }

  return (
    <Panel style={styles.panel}>
      <ListRow
        leading={
          <Image aria-hidden source={getMilestoneScene(milestone.id)} style={styles.thumbnail} />
        }
        title={t('journey.distanceTo', {
          km: formatKm(milestone.remainingMeters),
          milestone: milestone.name,
        })}
        description={describeForecast()}
        accessory={<Icon name="chevron-right" color="secondaryText" />}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Map', params: { milestoneId: milestone.id } })
        }
        style={styles.row}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0 },
  row: { paddingHorizontal: spacing.medium, paddingVertical: spacing.medium },
  thumbnail: { width: 72, height: 56, borderRadius: radii.inset },
});
