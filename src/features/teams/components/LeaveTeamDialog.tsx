import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, PromptDialog } from '../../../shared/components';
import { getErrorCode } from '../../../shared/errors';
import { useAction } from '../../../shared/hooks';
import { useSessionStore } from '../../../shared/session';
import { useRetryingSender } from '../hooks/useRetryingSender';

interface LeaveTeamDialogProps {
  /** The last member deletes the team by leaving it. */
  mode: 'leave' | 'delete';
  teamName: string;
  onClose: () => void;
}

export function LeaveTeamDialog({ mode, teamName, onClose }: LeaveTeamDialogProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendRequest = useRetryingSender();
  const leaveTeam = useSessionStore('teams', (state) => state.leaveTeam);

  const departure = useAction(async () => {
    try {
      await sendRequest(leaveTeam);
    } catch (error) {
      // Someone joined, or made the user captain, after the team was loaded.
      if (getErrorCode(error) !== 'captainMustTransfer') throw error;
      onClose();
      navigation.navigate('CaptainPicker', { isLeaving: true });
    }
  });

  return (
    <PromptDialog
      title={t(`teamOptions.${mode}Question`, { name: teamName })}
      message={t(`teamOptions.${mode}Message`)}
      onCancel={onClose}
    >
      <ActionButton
        variant="destructive"
        label={t(`teamOptions.${mode}Submit`)}
        isLoading={departure.isRunning}
        onPress={departure.run}
      />
    </PromptDialog>
  );
}
