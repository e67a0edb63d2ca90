import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';

export function DistanceText({ meters }: { meters: number }): ReactNode {
  const { t } = useTranslation();
  const { formatKm } = useLocaleFormats();
  return <AppText variant="title">{t('common.km', { km: formatKm(meters) })}</AppText>;
}
