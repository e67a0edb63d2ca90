import type { TeamStanding } from '@twende/core';
import { useTranslation } from 'react-i18next';

import { useLocaleFormats } from '../../../shared/i18n';

type TeamFigures = Record<'distance' | 'members', { value: string; label: string }>;

/** Returns a team's entries for a `FigureRow`. */
export function useTeamFigures({ combinedMeters, memberCount }: TeamStanding): TeamFigures {
  const { t } = useTranslation();
  const { formatCount, formatKm } = useLocaleFormats();
  return {
    distance: {
      value: t('common.km', { km: formatKm(combinedMeters) }),
      label: t('teams.together'),
    },
    members: {
      value: formatCount(memberCount),
      label: t('teams.memberUnit', { count: memberCount }),
    },
  };
}
