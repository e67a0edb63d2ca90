import { type Profile, profileSchema } from '@twende/core';
import { doc, getDoc, updateDoc } from 'firebase/firestore/lite';

import { getDocumentFields, type ServerConnection } from '../../../shared/server';

export interface ProfileRepository {
  /** Creates the profile of a website account. Rejects with `accountDeleted` after a deletion. */
  ensureProfile: () => Promise<void>;
  getProfile: (userId: string) => Promise<Profile>;
  markStepsConnected: (userId: string) => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export function createProfileRepository(server: ServerConnection): ProfileRepository {
  return {
    async ensureProfile() {
      await server.callFunction('ensureProfile');
    },

    async getProfile(userId) {
      const snapshot = await server.callFirestore((firestore) =>
        getDoc(doc(firestore, 'users', userId)),
      );
      return profileSchema.parse(getDocumentFields(snapshot));
    },

    markStepsConnected: (userId) =>
      server.callFirestore((firestore) =>
        updateDoc(doc(firestore, 'users', userId), { stepsConnected: true }),
      ),

    async deleteAccount() {
      await server.callFunction('deleteAccount');
    },
  };
}
