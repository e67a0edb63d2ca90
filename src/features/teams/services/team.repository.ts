import { type Team, teamSchema } from '@twende/core';
import { doc, getDoc } from 'firebase/firestore/lite';

import { getErrorCode } from '../../../shared/errors';
import { getDocumentFields, type ServerConnection } from '../../../shared/server';

/** Every method is safe to repeat after a lost response. */
export interface TeamRepository {
  /** Resolves to null when the user is not a member of `teamId`. */
  getTeam: (teamId: string) => Promise<Team | null>;
  createTeam: (name: string) => Promise<void>;
  renameTeam: (name: string) => Promise<void>;
  joinTeam: (teamId: string) => Promise<void>;
  /** Deletes the team when the user is its last member. */
  leaveTeam: () => Promise<void>;
  transferCaptaincy: (userId: string) => Promise<void>;
}

export function createTeamRepository(server: ServerConnection): TeamRepository {
  async function sendAction(name: string, input?: object): Promise<void> {
    await server.callFunction(name, input);
  }

  return {
    async getTeam(teamId) {
      try {
        const snapshot = await server.callFirestore((firestore) =>
          getDoc(doc(firestore, 'teams', teamId)),
        );
        return snapshot.exists() ? teamSchema.parse(getDocumentFields(snapshot)) : null;
      } catch (error) {
        if (getErrorCode(error) === 'requestRefused') return null;
        throw error;
      }
    },

    createTeam: (name) => sendAction('createTeam', { name }),
    renameTeam: (name) => sendAction('renameTeam', { name }),
    joinTeam: (teamId) => sendAction('joinTeam', { teamId }),
    leaveTeam: () => sendAction('leaveTeam'),
    transferCaptaincy: (userId) => sendAction('transferCaptaincy', { userId }),
  };
}
