import { useNavigation } from '@react-navigation/native';
import { isTeamFull, MAX_TEAM_MEMBER_COUNT, type TeamStanding } from '@twende/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, Notice } from '../../../shared/components';
import { getErrorCode } from '../../../shared/errors';
import { useAction } from '../../../shared/hooks';
import { useSessionStore } from '../../../shared/session';
import { useRetryingSender } from '../hooks/useRetryingSender';
import { useTeamTabNavigation } from '../hooks/useTeamTabNavigation';
import { JoinAlternativeButton } from './JoinAlternativeButton';

interface JoinActionsProps {
  standing: TeamStanding;
  /** Called when the team has filled up or been deleted since `standing` was loaded. */
  onStaleStanding: () => Promise<void>;
}

/** Offers to join the team, or says why the user cannot. */
export function JoinActions({ standing, onStaleStanding }: JoinActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTeamTab = useTeamTabNavigation();
  const sendRequest = useRetryingSender();
  const ownTeam = useSessionStore('teams', (state) => state.team);
  const joinTeam = useSessionStore('teams', (state) => state.joinTeam);

  const join = useAction(async () => {
    try {
      await sendRequest(() => joinTeam(standing.teamId));
      openTeamTab();
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode !== 'teamFull' && errorCode !== 'teamNotFound') throw error;
      await onStaleStanding();
    }
  });

  if (ownTeam) {
    const state = ownTeam.id === standing.teamId ? 'member' : 'otherTeam';
    return (
      <>
        <Notice
          icon="account-check-outline"
          tone={state === 'member' ? 'positive' : 'notice'}
          title={t(`joinTeam.${state}Title`)}
          message={t(`joinTeam.${state}Message`, { name: ownTeam.name })}
        />
        <JoinAlternativeButton />
      </>
    );
  }
  if (isTeamFull(standing)) {
    return (
      <>
        <Notice
          icon="account-lock-outline"
          title={t('errors.teamFull')}
          message={t('joinTeam.fullMessage', { limit: MAX_TEAM_MEMBER_COUNT })}
        />
        <JoinAlternativeButton />
      </>
    );
  }
  return (
    <>
      <AppText color="secondaryText" align="center">
        {t('joinTeam.message')}
      </AppText>
      <ActionButton label={t('joinTeam.submit')} isLoading={join.isRunning} onPress={join.run} />
      <ActionButton
        variant="text"
        label={t('joinTeam.decline')}
        onPress={() => navigation.goBack()}
      />
    </>
  );
}
