import type { ReactNode } from 'react';

import { useJourney } from '../../milestones';
import type { SheetContent } from '../hooks/useMapSheet';
import type { Teammate } from '../utils/teammateClusters';
import { MilestoneDetails } from './MilestoneDetails';
import { MilestoneList } from './MilestoneList';
import { StartDetails } from './StartDetails';
import { TeammateList } from './TeammateList';

interface SheetBodyProps {
  content: SheetContent;
  teammates: Teammate[];
  onOpenSheet: (content: SheetContent) => void;
}

export function SheetBody({ content, teammates, onOpenSheet }: SheetBodyProps): ReactNode {
  const { milestones } = useJourney();

  if (content.kind === 'list') {
    return <MilestoneList onSelect={(pinId) => onOpenSheet({ kind: 'pin', pinId })} />;
  }
  if (content.kind === 'teammates') {
    return (
      <TeammateList
        teammates={teammates.filter(({ userId }) => content.userIds.includes(userId))}
      />
    );
  }
  const milestone = milestones.find(({ id }) => id === content.pinId);
  return milestone ? <MilestoneDetails milestone={milestone} /> : <StartDetails />;
}
