import { type EventPhase, getEventPhase, type WalkEvent } from '@twende/core';

import { useToday } from '../../../shared/hooks';
import { useSessionStore } from '../../../shared/session';

/** For screens that the navigator mounts only while an event exists. */
export function useEvent(): WalkEvent {
  const event = useSessionStore('event', (state) => state.event);
  if (!event) throw new Error('useEvent was called while no event is loaded');
  return event;
}

export function useEventPhase(): EventPhase {
  return getEventPhase(useToday(), useEvent());
}
