import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { AppText, Icon, WrapRow } from '../../../shared/components';
import { dimensions, radii, spacing, useAppTheme } from '../../../shared/design';
import { useLocaleFormats } from '../../../shared/i18n';
import { useJourney } from '../hooks/useJourney';

const DOT_SIZE = 14;
const MARKER_SIZE = 28;
/** A dot closer than this share of the route to the next one would overlap it. */
const MIN_DOT_GAP = 0.05;

export function JourneyBar(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatKm } = useLocaleFormats();
  const { totalMeters, lengthMeters, milestones, isFinished } = useJourney();

  function getOffset(meters: number): DimensionValue {
    return `${Math.min(meters / lengthMeters, 1) * 100}%`;
  }

  const visibleMilestones = milestones.filter((milestone, index) => {
    const nextMeters = milestones[index + 1]?.markMeters ?? Infinity;
    return nextMeters - milestone.markMeters > MIN_DOT_GAP * lengthMeters;
  });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('journey.progressLabel')}
      aria-valuetext={t('journey.progressValue', {
        km: formatKm(totalMeters),
        lengthKm: formatKm(lengthMeters),
      })}
      style={styles.container}
    >
      <View style={styles.lane}>
        <View style={[styles.track, { width: '100%', backgroundColor: colors.divider }]} />
        <View
          style={[styles.track, { width: getOffset(totalMeters), backgroundColor: colors.route }]}
        />
        {visibleMilestones.map(({ id, markMeters, reachedDate }) => (
          <View
            key={id}
            style={[
              styles.dot,
              {
                left: getOffset(markMeters),
                backgroundColor: colors.surface,
                borderColor: reachedDate ? colors.route : colors.outline,
              },
            ]}
          />
        ))}
        <View
          style={[
            styles.marker,
            {
              left: getOffset(totalMeters),
              backgroundColor: colors.primary,
              borderColor: colors.surface,
            },
          ]}
        >
          <Icon name={isFinished ? 'flag-checkered' : 'walk'} color="onPrimary" size="small" />
        </View>
      </View>
      <WrapRow>
        <AppText variant="caption" color="secondaryText">
          {t('journey.start')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('journey.finish')}
        </AppText>
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.tiny },
  lane: { height: MARKER_SIZE, marginHorizontal: DOT_SIZE / 2, justifyContent: 'center' },
  track: {
    position: 'absolute',
    left: -DOT_SIZE / 2,
    height: dimensions.barHeight,
    borderRadius: radii.round,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: radii.round,
    borderWidth: 3,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.round,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
