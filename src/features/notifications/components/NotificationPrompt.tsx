import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, MessagePanel } from '../../../shared/components';
import { useSessionStore } from '../../../shared/session';

/** Offers notifications once, beside the milestone that the first one would announce. */
export function NotificationPrompt({ milestoneName }: { milestoneName: string }): ReactNode {
  const { t } = useTranslation();
  const notifications = useSessionStore('notifications', (state) => state);
  const { preference, permission } = notifications;
  if (preference !== 'unset' || permission === null || permission === 'blocked') return null;

  return (
    <MessagePanel
      icon="bell-ring-outline"
      title={t('notifications.promptTitle', { milestone: milestoneName })}
      message={t('notifications.promptMessage')}
    >
      <ActionButton label={t('notifications.accept')} onPress={notifications.enableNotifications} />
      <ActionButton
        variant="text"
        label={t('notifications.decline')}
        onPress={notifications.disableNotifications}
      />
    </MessagePanel>
  );
}
