import { useTranslation } from 'react-i18next';

import { useCurrentMinute } from '../../../shared/hooks';
import { useSessionStore } from '../../../shared/session';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function useGreeting(): string {
  const { t } = useTranslation();
  const period = getDayPeriod(useCurrentMinute().getHours());
  const name = useSessionStore('profile', (state) => state.profile?.displayName.split(' ')[0]);
  return name ? t(`home.greeting.${period}`, { name }) : t('home.welcome');
}
