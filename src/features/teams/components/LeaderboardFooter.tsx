import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Notice } from '../../../shared/components';
import type { LeaderboardQuery } from '../hooks/useLeaderboard';

export function LeaderboardFooter({ leaderboard }: { leaderboard: LeaderboardQuery }): ReactNode {
  const { t } = useTranslation();
  const { errorCode, hasMoreRows, isLoadingMoreRows, loadMoreRows } = leaderboard;

  if (!hasMoreRows) return null;
  if (errorCode) return <Notice icon="cloud-off-outline" message={t('teams.moreRowsPending')} />;
  return (
    <ActionButton
      variant="text"
      label={t('teams.showMoreRows')}
      isLoading={isLoadingMoreRows}
      onPress={loadMoreRows}
    />
  );
}
