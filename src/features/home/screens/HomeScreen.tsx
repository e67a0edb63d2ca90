import type { ReactNode } from 'react';

import { StepsHelpButton, useEventDays } from '../../activity';
import { useEventPhase } from '../../event';
import { useJourney, usePositionText } from '../../milestones';
import { NotificationPrompt } from '../../notifications';
import { DistancePanel } from '../components/DistancePanel';
import { HomeLayout } from '../components/HomeLayout';
import { HomeNotices } from '../components/HomeNotices';
import { NextMilestonePanel } from '../components/NextMilestonePanel';
import { WalkStatusPanel } from '../components/WalkStatusPanel';
import { WeekPanel } from '../components/WeekPanel';

export function HomeScreen(): ReactNode {
  const phase = useEventPhase();
  const { totalMeters, lastReached, next } = useJourney();
  const title = usePositionText(Math.max(totalMeters, lastReached?.markMeters ?? 0));
  const hasWalked = useEventDays().some((day) => day.distanceMeters > 0);
  const nextMilestone = phase === 'ended' ? undefined : next;

  return (
    <HomeLayout milestoneId={lastReached?.id} title={title}>
      <DistancePanel />
      <HomeNotices />
      <WalkStatusPanel hasWalked={hasWalked} />
      {nextMilestone && <NextMilestonePanel milestone={nextMilestone} />}
      {phase !== 'upcoming' && <WeekPanel />}
      {hasWalked && (
        <>
          {nextMilestone && <NotificationPrompt milestoneName={nextMilestone.name} />}
          <StepsHelpButton />
        </>
      )}
    </HomeLayout>
  );
}
