import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { useDeviceServices } from '../../../shared/services';

export function HealthSettingsButton(): ReactNode {
  const { t } = useTranslation();
  const settingsLink = useAction(useDeviceServices().health.openSettings);
  return <ActionButton label={t('health.openSettings')} onPress={settingsLink.run} />;
}
