import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, MessagePanel, Notice } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';
import { StepsHelpButton } from '../../activity';
import { useEvent, useEventPhase } from '../../event';
import { useJourney } from '../../milestones';

/** Marks the stages before and after ordinary walking; renders nothing during it. */
export function WalkStatusPanel({ hasWalked }: { hasWalked: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatKm } = useLocaleFormats();
  const navigation = useNavigation();
  const event = useEvent();
  const phase = useEventPhase();
  const { totalMeters, isFinished } = useJourney();
  const endDate = formatDay(event.endDate, 'long');

  function openFundraising(): void {
    navigation.navigate('Tabs', { screen: 'Fundraising' });
  }

  if (phase === 'upcoming') {
    const title = t('home.upcomingTitle', { date: formatDay(event.startDate, 'long') });
    return (
      <MessagePanel icon="calendar-star" title={title} message={t('home.upcomingMessage')}>
        <ActionButton variant="tonal" label={t('home.findSupporters')} onPress={openFundraising} />
      </MessagePanel>
    );
  }
  if (phase === 'ended') {
    const message = hasWalked
      ? t('home.endedMessage', { date: endDate, km: formatKm(totalMeters) })
      : t('home.endedWithoutSteps', { date: endDate });
    return (
      <MessagePanel icon="heart" tone="coral" title={t('home.endedTitle')} message={message}>
        <ActionButton variant="tonal" label={t('home.seeFundraising')} onPress={openFundraising} />
      </MessagePanel>
    );
  }
  if (isFinished) {
    const message = t('home.finishedMessage', { date: endDate });
    return (
      <Notice
        icon="flag-checkered"
        tone="positive"
        title={t('home.finishedTitle')}
        message={message}
      />
    );
  }
  if (hasWalked) return null;
  return (
    <MessagePanel icon="shoe-print" title={t('home.noSteps')}>
      <StepsHelpButton />
    </MessagePanel>
  );
}
