import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  FirstSyncPlaceholder,
  MessagePanel,
  SessionSyncStatus,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { useSession, useSessionStore } from '../../../shared/session';
import { HomeLayout } from '../components/HomeLayout';

/** Replaces the tabs until the first sync delivers an event. */
export function AwaitingEventScreen(): ReactNode {
  const { t } = useTranslation();
  const sync = useAction(useSession().runSync);
  const isEventMissing = useSessionStore('event', (state) => state.isLoaded && !state.event);

  return (
    <HomeLayout title={t('common.appName')}>
      {isEventMissing ? (
        <MessagePanel
          icon="calendar-blank-outline"
          title={t('event.missingTitle')}
          message={t('event.missingMessage')}
        >
          <SessionSyncStatus showsOnlyFailure />
          <ActionButton
            label={t('event.checkAgain')}
            isLoading={sync.isRunning}
            onPress={sync.run}
          />
        </MessagePanel>
      ) : (
        <FirstSyncPlaceholder />
      )}
    </HomeLayout>
  );
}
