import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Icon, ListRow } from '../../../shared/components';
import { getMilestoneScene, radii } from '../../../shared/design';
import { useLocaleFormats } from '../../../shared/i18n';
import { type JourneyMilestone, useJourney } from '../../milestones';
import { START_PIN_ID } from '../utils/journeyFeatures';
import { SheetList } from './SheetList';

export function MilestoneList({ onSelect }: { onSelect: (pinId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatKm } = useLocaleFormats();
  const { milestones } = useJourney();

  function describeMilestone({
    markMeters,
    reachedDate,
    remainingMeters,
  }: JourneyMilestone): string {
    const km = formatKm(markMeters);
    return reachedDate
      ? t('map.milestone.reachedSummary', { km, date: formatDay(reachedDate, 'short') })
      : t('map.milestone.unreachedSummary', { km, remainingKm: formatKm(remainingMeters) });
  }

  const rows = [
    {
      id: START_PIN_ID,
      name: t('journey.start'),
      summary: t('map.start.summary'),
      isReached: true,
    },
    ...milestones.map((milestone) => ({
      ...milestone,
      summary: describeMilestone(milestone),
      isReached: milestone.reachedDate !== null,
    })),
  ];

  return (
    <SheetList title={t('map.controls.list')}>
      {rows.map(({ id, name, summary, isReached }) => (
        <ListRow
          key={id}
          leading={<Image aria-hidden source={getMilestoneScene(id)} style={styles.thumbnail} />}
          title={name}
          description={summary}
          accessory={
            isReached ? (
              <Icon name="check-circle" color="primary" />
            ) : (
              <Icon name="chevron-right" color="secondaryText" />
            )
          }
          onPress={() => onSelect(id)}
        />
      ))}
    </SheetList>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 60, height: 44, borderRadius: radii.small },
});
