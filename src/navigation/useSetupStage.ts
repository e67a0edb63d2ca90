import { useSessionStore } from '../shared/session';

/** The tabs mount only in the `ready` stage, so they never show a total built from partial data. */
export function useSetupStage(): 'connectSteps' | 'awaitingEvent' | 'ready' {
  const isConnected = useSessionStore('health', (state) => state.isConnected);
  const hasEvent = useSessionStore('event', (state) => state.event !== null);
  const hasProfile = useSessionStore('profile', (state) => state.profile !== null);
  const hasProgress = useSessionStore('progress', (state) => state.progress !== null);
  const hasMilestones = useSessionStore('milestones', (state) => state.isLoaded);

  if (!isConnected) return 'connectSteps';
  return hasEvent && hasProfile && hasProgress && hasMilestones ? 'ready' : 'awaitingEvent';
}
