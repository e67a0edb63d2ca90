import type { Profile } from '@twende/core';

import { useSessionStore } from '../../../shared/session';

/** For screens that the navigator mounts only once the profile has loaded. */
export function useProfile(): Profile {
  const profile = useSessionStore('profile', (state) => state.profile);
  if (!profile) throw new Error('useProfile was called before the profile loaded');
  return profile;
}
