import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { useDeviceServices } from '../../../shared/services';
import type { StepConnection } from '../hooks/useConnectSteps';
import { HealthSettingsButton } from './HealthSettingsButton';

export function ConnectActions({ status, isRequesting, requestAccess }: StepConnection): ReactNode {
  const { t } = useTranslation();
  const { health, platform } = useDeviceServices();
  const installLink = useAction(health.openInstallPage);
  if (status === 'importing' || status === 'unsupported') return null;

  const isBlockedOutsideApp = status === 'denied' || status === 'updateRequired';
  return (
    <>
      {status === 'denied' && <HealthSettingsButton />}
      {status === 'updateRequired' && (
        <ActionButton label={t('connectSteps.install')} onPress={installLink.run} />
      )}
      <ActionButton
        variant={isBlockedOutsideApp ? 'tonal' : 'primary'}
        label={status === 'explanation' ? t(`connectSteps.connect.${platform}`) : t('common.retry')}
        isLoading={isRequesting}
        onPress={requestAccess}
      />
    </>
  );
}
