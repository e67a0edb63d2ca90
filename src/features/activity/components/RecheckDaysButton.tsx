import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Notice, useAnnouncement } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { useSession, useSessionStore } from '../../../shared/session';

/** Reads the whole event again, which finds steps that reached the health store weeks late. */
export function RecheckDaysButton(): ReactNode {
  const { t } = useTranslation();
  const { runSync } = useSession();
  const resetCheckpoint = useSessionStore('health', (state) => state.resetCheckpoint);
  const hasReadSucceeded = useSessionStore(
    'health',
    (state) => state.access?.status === 'granted' && state.lastReadResult !== 'failed',
  );
  const [hasRechecked, setHasRechecked] = useState(false);

  const recheck = useAction(async () => {
    setHasRechecked(false);
    await resetCheckpoint();
    await runSync();
    setHasRechecked(true);
  });
  const result = hasReadSucceeded ? t('stepsHelp.recheckDone') : t('stepsHelp.recheckFailed');
  useAnnouncement(hasRechecked ? result : null);

  return (
    <>
      {hasRechecked && hasReadSucceeded && (
        <Notice icon="check-circle-outline" tone="positive" message={result} />
      )}
      {hasRechecked && !hasReadSucceeded && <Notice icon="alert-circle-outline" message={result} />}
      <ActionButton
        variant="tonal"
        icon="refresh"
        label={t('stepsHelp.recheck')}
        isLoading={recheck.isRunning}
        onPress={recheck.run}
      />
    </>
  );
}
