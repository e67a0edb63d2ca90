import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';
import { useEventPhase } from '../../event';
import { useAmountFormat, usePledgeTotals } from '../../fundraising';
import { useJourney } from '../hooks/useJourney';
import { getRouteSection } from '../utils/journey';

/** Says how far along the route `markMeters` is, what is pledged, and which milestone is next. */
export function MilestoneSummary({ markMeters }: { markMeters: number }): ReactNode {
  const { t } = useTranslation();
  const { formatKm } = useLocaleFormats();
  const formatAmount = useAmountFormat();
  const { lengthMeters, next } = useJourney();
  const hasEventEnded = useEventPhase() === 'ended';
  const totals = usePledgeTotals();

  function getMessage(): string {
    const progress = t(`milestones.progress.${getRouteSection(markMeters, lengthMeters)}`);
    if (!totals) return progress;
    if (totals.pledgedCents === 0) return t('milestones.noPledges', { progress });
    return t('milestones.pledgedSoFar', { progress, amount: formatAmount(totals.pledgedCents) });
  }

  return (
    <>
      <AppText color="onBrandMuted" align="center">
        {getMessage()}
      </AppText>
      {next && !hasEventEnded && (
        <View style={styles.next}>
          <Badge
            tone="brand"
            icon="flag-variant"
            label={t('milestones.next', {
              milestone: next.name,
              km: formatKm(next.remainingMeters),
            })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ next: { flexDirection: 'row', justifyContent: 'center' } });
