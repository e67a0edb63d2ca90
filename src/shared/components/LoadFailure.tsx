import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '../errors';
import { useAction } from '../hooks';
import { ActionButton } from './ActionButton';
import { MessagePanel } from './MessagePanel';

interface LoadFailureProps {
  errorCode: ErrorCode;
  onRetry: () => Promise<unknown>;
}

/** Replaces content that failed to load and has no cached copy. */
export function LoadFailure({ errorCode, onRetry }: LoadFailureProps): ReactNode {
  const { t } = useTranslation();
  const retry = useAction(onRetry);
  const isOffline = errorCode === 'offline';

  return (
    <MessagePanel
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="notice"
      title={isOffline ? t('errors.offline') : t('common.loadFailed')}
      message={isOffline ? t('common.connectToLoad') : t(`errors.${errorCode}`)}
    >
      <ActionButton label={t('common.retry')} isLoading={retry.isRunning} onPress={retry.run} />
    </MessagePanel>
  );
}
