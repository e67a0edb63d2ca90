import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MessagePanel,
  QueryPlaceholder,
  ScrollContent,
  StackScreen,
} from '../../../shared/components';
import { useSessionStore } from '../../../shared/session';
import { JoinActions } from '../components/JoinActions';
import { JoinAlternativeButton } from '../components/JoinAlternativeButton';
import { TeamCard } from '../components/TeamCard';
import { useFocusedQuery } from '../hooks/useFocusedQuery';

type JoinTeamScreenProps = StaticScreenProps<{ teamId: string; isInvitation: boolean }>;

export function JoinTeamScreen({ route }: JoinTeamScreenProps): ReactNode {
  const { teamId, isInvitation } = route.params;
  const { t } = useTranslation();
  const { getStanding, refreshTeam } = useSessionStore('teams', (state) => state);
  const { result, errorCode, runQuery } = useFocusedQuery(
    useCallback(async () => {
      const [standing] = await Promise.all([getStanding(teamId), refreshTeam()]);
      return { standing };
    }, [teamId, getStanding, refreshTeam]),
  );

  return (
    <StackScreen title={isInvitation ? t('joinTeam.invitationTitle') : t('teamSearch.title')}>
      <ScrollContent>
        {!result && <QueryPlaceholder errorCode={errorCode} onRetry={runQuery} />}
        {result?.standing && (
          <>
            <TeamCard standing={result.standing} hasScene />
            <JoinActions standing={result.standing} onStaleStanding={runQuery} />
          </>
        )}
        {result?.standing === null && (
          <MessagePanel
            icon="account-off-outline"
            tone="notice"
            title={t('errors.teamNotFound')}
            message={t('joinTeam.goneMessage')}
          >
            <JoinAlternativeButton />
          </MessagePanel>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
