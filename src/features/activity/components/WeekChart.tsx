import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components';
import { radii, spacing, useAppTheme } from '../../../shared/design';
import { useToday } from '../../../shared/hooks';
import { useLocaleFormats } from '../../../shared/i18n';
import { useLastWeek } from '../hooks/useLastWeek';

const MIN_BAR_HEIGHT = 4;
/** Keeps a few hundred metres from filling the chart. */
const MIN_SCALE_METERS = 3_000;
/** Seven columns leave no room for larger text; the day list repeats the values at full size. */
const MAX_LABEL_SCALE = 1.2;

export function WeekChart({ maxBarHeight }: { maxBarHeight: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatKm, formatDay } = useLocaleFormats();
  const today = useToday();
  const week = useLastWeek();
  const scaleMeters = Math.max(MIN_SCALE_METERS, ...week.map((day) => day.meters));

  return (
    <View style={styles.chart}>
      {week.map(({ date, meters }) => {
        const isToday = date === today;
        const height = Math.max(MIN_BAR_HEIGHT, (meters / scaleMeters) * maxBarHeight);
        const labelProps = {
          variant: isToday ? 'label' : 'caption',
          color: isToday ? 'text' : 'secondaryText',
          maxFontSizeMultiplier: MAX_LABEL_SCALE,
        } as const;
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t('days.chartBar', {
              day: formatDay(date, 'weekday'),
              km: formatKm(meters),
            })}
            style={styles.column}
          >
            <AppText {...labelProps}>{formatKm(meters)}</AppText>
            <View
              style={[
                styles.bar,
                { height, backgroundColor: isToday ? colors.primary : colors.chartBar },
              ]}
            />
            <AppText {...labelProps}>{formatDay(date, 'weekdayInitial')}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.tiny },
  bar: { width: '68%', borderRadius: radii.small },
});
