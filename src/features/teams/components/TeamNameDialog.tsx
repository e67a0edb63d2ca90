import { validateTeamName } from '@twende/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton, ControlledField, PromptDialog } from '../../../shared/components';
import { getErrorCode } from '../../../shared/errors';
import { useAction } from '../../../shared/hooks';
import { useSessionStore } from '../../../shared/session';
import { useRetryingSender } from '../hooks/useRetryingSender';

interface TeamNameDialogProps {
  mode: 'create' | 'rename';
  initialName?: string;
  onClose: () => void;
}

/**
 * Mount this outside any list. A list captures the touches of its React descendants, so it would
 * spend the first tap on the dialog's button on closing the keyboard.
 */
export function TeamNameDialog({
  mode,
  initialName = '',
  onClose,
}: TeamNameDialogProps): ReactNode {
  const { t } = useTranslation();
  const sendRequest = useRetryingSender();
  const saveName = useSessionStore('teams', (state) =>
    mode === 'create' ? state.createTeam : state.renameTeam,
  );
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { name: initialName },
  });

  const submission = useAction(
    handleSubmit(async ({ name }) => {
      const reason = validateTeamName(name);
      if (reason) return setError('name', { message: t(`errors.${reason}`) });
      try {
        await sendRequest(() => saveName(name));
        onClose();
      } catch (error) {
        if (getErrorCode(error) !== 'teamNameTaken') throw error;
        setError('name', { message: t('errors.teamNameTaken') });
      }
    }),
  );

  return (
    <PromptDialog
      title={t(`teamName.${mode}Title`)}
      message={t(`teamName.${mode}Message`)}
      onCancel={onClose}
    >
      <ControlledField
        control={control}
        name="name"
        label={t('teamName.label')}
        icon="account-group-outline"
        errorMessage={formState.errors.name?.message}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => submission.run()}
      />
      <ActionButton
        label={t(`teamName.${mode}Submit`)}
        isLoading={submission.isRunning}
        onPress={submission.run}
      />
    </PromptDialog>
  );
}
