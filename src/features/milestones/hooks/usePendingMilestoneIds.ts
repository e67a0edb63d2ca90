import { useShallow } from 'zustand/react/shallow';

import { type SessionStates, useSessionStore } from '../../../shared/session';
import { useEvent } from '../../event';

/** Returns the reached milestones that await a celebration, in route order. */
export function usePendingMilestoneIds(): string[] {
  const { milestones } = useEvent();

  function selectPendingIds({ reachedById, requestedIds }: SessionStates['milestones']): string[] {
    return milestones
      .map(({ id }) => id)
      .filter((id) => {
        const reached = reachedById[id];
        return reached !== undefined && (!reached.seen || requestedIds.includes(id));
      });
  }

  return useSessionStore('milestones', useShallow(selectPendingIds));
}
