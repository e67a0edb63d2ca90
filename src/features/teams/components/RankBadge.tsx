import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components';
import { type ColorName, fontFamilies, radii, spacing, useAppTheme } from '../../../shared/design';
import { useLocaleFormats } from '../../../shared/i18n';

const BADGE_SIZE = 32;
const MEDAL_COLORS: ColorName[] = ['accent', 'silver', 'bronze'];

interface RankBadgeProps {
  rank: number;
  /** Used below the medal ranks. */
  background: ColorName;
}

export function RankBadge({ rank, background }: RankBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const rankText = useLocaleFormats().formatCount(rank);
  const medalColor = MEDAL_COLORS[rank - 1];

  return (
    <View style={[styles.badge, { backgroundColor: colors[medalColor ?? background] }]}>
      <AppText
        aria-label={t('teams.rankLabel', { rank: rankText })}
        variant="label"
        color={medalColor ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {rankText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { fontFamily: fontFamilies.extraBold },
});
