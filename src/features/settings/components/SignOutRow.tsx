import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ActionButton, IconTile, ListRow, PromptDialog } from '../../../shared/components';
import { useAppTheme } from '../../../shared/design';
import { useAction } from '../../../shared/hooks';
import { useSession } from '../../../shared/session';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { flushUploadQueue, signOut } = useSession();
  const [unsentDayCount, setUnsentDayCount] = useState(0);

  const forcedSignOut = useAction(signOut);
  const checkedSignOut = useAction(async () => {
    const remainingDayCount = await flushUploadQueue();
    if (remainingDayCount === 0) await signOut();
    else setUnsentDayCount(remainingDayCount);
  });

  return (
    <>
      <ListRow
        leading={<IconTile icon="logout" />}
        title={t('settings.signOut')}
        description={checkedSignOut.isRunning ? t('settings.signingOut') : undefined}
        accessory={checkedSignOut.isRunning && <ActivityIndicator color={colors.primary} />}
        onPress={checkedSignOut.run}
      />
      {unsentDayCount > 0 && (
        <PromptDialog
          title={t('settings.unsentTitle', { count: unsentDayCount })}
          message={t('settings.unsentMessage')}
          onCancel={() => setUnsentDayCount(0)}
        >
          <ActionButton
            variant="destructive"
            label={t('settings.signOutAnyway')}
            isLoading={forcedSignOut.isRunning}
            onPress={forcedSignOut.run}
          />
        </PromptDialog>
      )}
    </>
  );
}
