import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../../../shared/services';

export function useHealthAppName(): string {
  const { t } = useTranslation();
  return t(`health.appName.${useDeviceServices().platform}`);
}
