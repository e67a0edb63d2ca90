import type { PledgeTotals } from '@twende/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { radii, useAppTheme } from '../../../shared/design';
import { useAmountFormat } from '../hooks/useAmountFormat';

const BAR_HEIGHT = 14;
/** A diagonal stripe that tiles in a square of `BAR_HEIGHT`. */
const STRIPE_PATH = 'M0 0H7L0 7ZM14 0V7L7 14H0Z';

interface GoalBarProps extends PledgeTotals {
  goalCents: number;
}

/** Paid money is solid and promised money is striped. */
export function GoalBar({ raisedCents, pledgedCents, goalCents }: GoalBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatAmount = useAmountFormat();
  const scaleCents = Math.max(goalCents, pledgedCents, 1);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('fundraising.barLabel')}
      aria-valuetext={t('fundraising.barValue', {
        raised: formatAmount(raisedCents),
        pledged: formatAmount(pledgedCents),
      })}
      style={[styles.track, { backgroundColor: colors.brandDark }]}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        <Defs>
          <Pattern
            id="stripes"
            patternUnits="userSpaceOnUse"
            width={BAR_HEIGHT}
            height={BAR_HEIGHT}
          >
            <Path d={STRIPE_PATH} fill={colors.accent} />
          </Pattern>
        </Defs>
        <Rect
          width={`${(pledgedCents / scaleCents) * 100}%`}
          height={BAR_HEIGHT}
          fill="url(#stripes)"
        />
        <Rect
          width={`${(raisedCents / scaleCents) * 100}%`}
          height={BAR_HEIGHT}
          fill={colors.accent}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: radii.round, overflow: 'hidden' } });
