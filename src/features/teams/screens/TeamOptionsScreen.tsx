import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ListGroup, ScrollContent, StackScreen } from '../../../shared/components';
import { useSession } from '../../../shared/session';
import { InviteButton } from '../components/InviteButton';
import { LeaveTeamDialog } from '../components/LeaveTeamDialog';
import { OptionRow } from '../components/OptionRow';
import { TeamCard } from '../components/TeamCard';
import { TeamNameDialog } from '../components/TeamNameDialog';
import { useOwnTeam } from '../hooks/useOwnTeam';

export function TeamOptionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession().account;
  const team = useOwnTeam();
  const [dialog, setDialog] = useState<'rename' | 'leave' | 'delete' | null>(null);
  if (!team) return null;

  const { standing, members, captainId } = team;
  const isCaptain = captainId === userId;
  const isAlone = members.length === 1;

  function startLeaving(): void {
    if (isAlone) setDialog('delete');
    else if (isCaptain) navigation.navigate('CaptainPicker', { isLeaving: true });
    else setDialog('leave');
  }

  function closeDialog(): void {
    setDialog(null);
  }

  return (
    <StackScreen title={t('teamOptions.title')}>
      <ScrollContent>
        <TeamCard standing={standing} />
        <InviteButton standing={standing} />
        <ListGroup>
          {isCaptain && (
            <OptionRow
              icon="pencil-outline"
              title={t('teamName.renameTitle')}
              onPress={() => setDialog('rename')}
            />
          )}
          {isCaptain && !isAlone && (
            <OptionRow
              icon="account-star-outline"
              title={t('captainPicker.title')}
              onPress={() => navigation.navigate('CaptainPicker', { isLeaving: false })}
            />
          )}
          <OptionRow
            icon={isAlone ? 'trash-can-outline' : 'logout'}
            title={isAlone ? t('teamOptions.delete') : t('teamOptions.leave')}
            isDestructive
            onPress={startLeaving}
          />
        </ListGroup>
        <AppText variant="caption" color="secondaryText" align="center">
          {isCaptain ? t('teamOptions.captainHint') : t('teamOptions.memberHint')}
        </AppText>
      </ScrollContent>
      {dialog === 'rename' && (
        <TeamNameDialog mode="rename" initialName={standing.name} onClose={closeDialog} />
      )}
      {(dialog === 'leave' || dialog === 'delete') && (
        <LeaveTeamDialog mode={dialog} teamName={standing.name} onClose={closeDialog} />
      )}
    </StackScreen>
  );
}
