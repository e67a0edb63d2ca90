import { parseInvitationUrl } from '@twende/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { StorageScope } from '../../../shared/storage';

const VALUE_NAME = 'invitation';

interface InvitationState {
  /** The team of the latest invitation that the app has not shown yet. */
  teamId: string | null;
  restoreInvitation: () => Promise<void>;
  /** Ignores a `url` that is not an invitation. */
  saveInvitation: (url: string) => void;
  clearInvitation: () => void;
}
export type InvitationStore = StoreApi<InvitationState>;

/** Persisted, because the system can end the process while the user registers on the website. */
export function createInvitationStore(deviceScope: StorageScope): InvitationStore {
  return createStore<InvitationState>()((set) => {
    function saveTeamId(teamId: string | null): void {
      set({ teamId });
      void deviceScope.writeValue(VALUE_NAME, teamId);
    }

    return {
      teamId: null,

      async restoreInvitation() {
        set({ teamId: await deviceScope.readValue(VALUE_NAME, z.string().nullable()) });
      },

      saveInvitation(url) {
        const teamId = parseInvitationUrl(url);
        if (teamId !== null) saveTeamId(teamId);
      },

      clearInvitation: () => saveTeamId(null),
    };
  });
}
