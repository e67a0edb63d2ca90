import { useNavigation } from '@react-navigation/native';
import type { TeamStanding } from '@twende/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, FigureRow, RoundButton } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useLocaleFormats } from '../../../shared/i18n';
import { useTeamFigures } from '../hooks/useTeamFigures';
import { getOrdinalCategory } from '../utils/ordinals';
import type { Ranking } from '../utils/ranking';

const MAX_HEADLINE_LENGTH = 22;

interface TeamBandProps {
  standing: TeamStanding;
  ranking: Ranking | null;
}

export function TeamBand({ standing, ranking }: TeamBandProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatKm } = useLocaleFormats();
  const navigation = useNavigation();
  const { distance, members } = useTeamFigures(standing);
  const gap = ranking?.own?.gap;
  const rank = ranking?.own?.standing.rank;
  const rankFigure = ranking &&
    rank !== undefined && {
      value: t(`teams.ordinal.${getOrdinalCategory(rank)}`, { rank: formatCount(rank) }),
      label: t('teams.ofTeams', {
        count: ranking.teamCount,
        teams: formatCount(ranking.teamCount),
      }),
    };

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={standing.name.length > MAX_HEADLINE_LENGTH ? 'subheadline' : 'headline'}
            color="onBrand"
            maxFontSizeMultiplier={1.5}
          >
            {standing.name}
          </AppText>
          {rank === 1 && <AppText color="onBrandMuted">{t('teams.leading')}</AppText>}
          {gap && (
            <AppText color="onBrandMuted">
              {t('teams.gap', { km: formatKm(gap.meters), name: gap.teamName })}
            </AppText>
          )}
        </View>
        <RoundButton
          icon="dots-vertical"
          color="onBrand"
          label={t('teamOptions.title')}
          onPress={() => navigation.navigate('TeamOptions')}
          style={styles.options}
        />
      </View>
      <FigureRow
        isOnBrand
        figures={rankFigure ? [distance, rankFigure, members] : [distance, members]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  titles: { flex: 1 },
  options: { marginTop: -spacing.tiny, marginRight: -spacing.medium },
});
