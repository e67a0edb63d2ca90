import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../shared/components';
import { useSessionStore } from '../../../shared/session';
import { useActivity, useIsClockBehind } from '../../activity';
import { useEventPhase } from '../../event';
import { HealthNotice } from './HealthNotice';

export function HomeNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = useEventPhase();
  const { flaggedDayCount } = useActivity();
  const isClockBehind = useIsClockBehind();
  const isStorageFull = useSessionStore('storage', (state) => state.unsavedNames.length > 0);

  return (
    <>
      {isClockBehind && (
        <Notice
          icon="clock-alert-outline"
          title={t('home.notices.clockBehindTitle')}
          message={t('home.notices.clockBehindMessage')}
        />
      )}
      {/* With a wrong date, the health store looks empty or denied although it is neither. */}
      {phase !== 'ended' && !isClockBehind && <HealthNotice />}
      {flaggedDayCount > 0 && (
        <Notice
          icon="clock-outline"
          title={t('home.notices.inReviewTitle', { count: flaggedDayCount })}
          message={t('home.notices.inReviewMessage')}
          onPress={() => navigation.navigate('Days')}
        />
      )}
      {isStorageFull && (
        <Notice
          icon="database-alert-outline"
          title={t('home.notices.storageFullTitle')}
          message={t('home.notices.storageFullMessage')}
        />
      )}
    </>
  );
}
