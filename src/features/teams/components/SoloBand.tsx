import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';
import { useActivity } from '../../activity';

/** `isLoaded` is false until the app knows that the user has no team. */
export function SoloBand({ isLoaded }: { isLoaded: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatKm } = useLocaleFormats();
  const { totalMeters } = useActivity();
  const message =
    totalMeters > 0 ? t('teams.soloDistance', { km: formatKm(totalMeters) }) : t('teams.soloStart');

  return (
    <View>
      <AppText role="heading" variant="headline" color="onBrand">
        {isLoaded ? t('teams.soloTitle') : t('tabs.Team')}
      </AppText>
      {isLoaded && <AppText color="onBrandMuted">{message}</AppText>}
    </View>
  );
}
