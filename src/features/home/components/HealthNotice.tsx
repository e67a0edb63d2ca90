import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../shared/components';
import { useDeviceServices } from '../../../shared/services';
import { useSessionStore } from '../../../shared/session';
import { useHealthAppName } from '../../activity';

/** Says why the latest read of the health store brought no steps. */
export function HealthNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { platform } = useDeviceServices();
  const healthApp = useHealthAppName();
  const problem = useSessionStore('health', ({ access, lastReadResult }) => {
    if (access && access.status !== 'granted') return 'accessLost';
    if (lastReadResult === 'failed') return 'readFailed';
    return lastReadResult === 'empty' && platform === 'android' ? 'noSource' : null;
  });
  if (!problem) return null;

  return (
    <Notice
      icon="heart-off-outline"
      tone={problem === 'accessLost' ? 'error' : 'notice'}
      title={t(`home.notices.${problem}Title`)}
      message={t(`home.notices.${problem}Message`, { healthApp })}
      onPress={() => navigation.navigate('StepsHelp')}
    />
  );
}
