import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, PromptDialog } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { useSessionStore } from '../../../shared/session';
import { useRetryingSender } from '../hooks/useRetryingSender';
import { useTeamTabNavigation } from '../hooks/useTeamTabNavigation';
import type { Member } from '../utils/members';

interface CaptainTransferDialogProps {
  newCaptain: Member;
  isLeaving: boolean;
  onClose: () => void;
}

export function CaptainTransferDialog({
  newCaptain,
  isLeaving,
  onClose,
}: CaptainTransferDialogProps): ReactNode {
  const { t } = useTranslation();
  const openTeamTab = useTeamTabNavigation();
  const sendRequest = useRetryingSender();
  const { transferCaptaincy, leaveTeam } = useSessionStore('teams', (state) => state);
  const mode = isLeaving ? 'leave' : 'stay';

  const transfer = useAction(async () => {
    await sendRequest(() => transferCaptaincy(newCaptain.userId));
    // The navigator closes the team's screens by itself once the user has no team.
    if (isLeaving) return sendRequest(leaveTeam);
    onClose();
    openTeamTab();
  });

  return (
    <PromptDialog
      title={t('captainPicker.question', { name: newCaptain.displayName })}
      message={t(`captainPicker.${mode}Message`)}
      onCancel={onClose}
    >
      <ActionButton
        variant={isLeaving ? 'destructive' : 'primary'}
        label={t(`captainPicker.${mode}Submit`)}
        isLoading={transfer.isRunning}
        onPress={transfer.run}
      />
    </PromptDialog>
  );
}
