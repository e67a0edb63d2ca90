import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, FieldError, FormField } from '../../../shared/components';
import { type ErrorCode, getErrorCode } from '../../../shared/errors';
import { useAction } from '../../../shared/hooks';
import { useSession } from '../../../shared/session';

export function DeleteAccountForm(): ReactNode {
  const { t } = useTranslation();
  const { deleteAccount } = useSession();
  const [confirmation, setConfirmation] = useState('');
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const isConfirmed = confirmation.trim().toUpperCase() === t('deleteAccount.confirmationWord');

  const deletion = useAction(
    async () => {
      setErrorCode(null);
      await deleteAccount().catch((error) => setErrorCode(getErrorCode(error)));
    },
    { requiresNetwork: true },
  );

  return (
    <>
      <FormField
        label={t('deleteAccount.confirmationLabel')}
        icon="alert-outline"
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {errorCode && (
        <FieldError message={t('deleteAccount.failed', { error: t(`errors.${errorCode}`) })} />
      )}
      <ActionButton
        variant="destructive"
        label={deletion.isRunning ? t('deleteAccount.submitting') : t('deleteAccount.submit')}
        isDisabled={!isConfirmed}
        isLoading={deletion.isRunning}
        onPress={deletion.run}
      />
    </>
  );
}
