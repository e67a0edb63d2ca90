import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconTile, ListRow } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { useDeviceServices } from '../../../shared/services';
import { useSessionStore } from '../../../shared/session';
import { useHealthAppName } from '../../activity';

export function StepCounterRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const healthApp = useHealthAppName();
  const settingsLink = useAction(useDeviceServices().health.openSettings);
  const status = useSessionStore('health', ({ isConnected, access }) => {
    if (!isConnected) return 'notConnected';
    if (access && access.status !== 'granted') return 'accessLost';
    return access && !access.canReadInBackground ? 'noBackgroundAccess' : 'connected';
  });

  function openRemedy(): void {
    if (status === 'notConnected') navigation.goBack();
    else if (status === 'noBackgroundAccess') void settingsLink.run();
    else navigation.navigate('StepsHelp');
  }

  return (
    <ListRow
      leading={<IconTile icon="shoe-print" tone={status === 'connected' ? 'positive' : 'notice'} />}
      title={t('settings.stepCounter')}
      description={t(`settings.stepStatus.${status}`, { healthApp })}
      accessory={<Icon name="chevron-right" color="secondaryText" />}
      onPress={openRemedy}
    />
  );
}
