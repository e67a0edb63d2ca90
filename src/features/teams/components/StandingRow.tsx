import type { RankedStanding } from '@twende/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../../shared/components';
import { radii, spacing, useAppTheme } from '../../../shared/design';
import { DistanceText } from './DistanceText';
import { RankBadge } from './RankBadge';

interface StandingRowProps {
  standing: RankedStanding;
  /** `pinned` is the user's team on one line, so that a long name cannot cover the list. */
  variant: 'other' | 'own' | 'pinned';
}

export function StandingRow({ standing, variant }: StandingRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const members = t('teams.memberCount', { count: standing.memberCount });
  const descriptions = {
    other: members,
    own: t('teams.ownTeamDetail', { members }),
    pinned: undefined,
  };
  const isOwnTeam = variant !== 'other';
  const highlightColors = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  return (
    <ListRow
      leading={<RankBadge rank={standing.rank} background={isOwnTeam ? 'surface' : 'background'} />}
      title={variant === 'pinned' ? t('teams.ownTeam') : standing.name}
      description={descriptions[variant]}
      value={<DistanceText meters={standing.combinedMeters} />}
      style={isOwnTeam && [styles.highlight, highlightColors]}
    />
  );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  highlight: {
    margin: spacing.tiny,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.inset,
    // Keeps the content aligned with that of the other rows.
    paddingHorizontal: spacing.large - spacing.tiny - BORDER_WIDTH,
    paddingVertical: spacing.small,
  },
});
