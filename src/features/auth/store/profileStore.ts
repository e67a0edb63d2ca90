import { profileSchema } from '@twende/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { createPersistedStore, type StorageScope } from '../../../shared/storage';
import type { ProfileRepository } from '../services/profile.repository';

const schema = z.object({ profile: profileSchema.nullable() });
type ProfileData = z.infer<typeof schema>;

interface ProfileMembers {
  refreshProfile: () => Promise<void>;
  /** Tells the website that the walker has connected a step counter. Writes at most once. */
  markStepsConnected: () => Promise<void>;
}
type ProfileState = ProfileData & ProfileMembers;

declare module '../../../shared/session/types' {
  interface SessionStates {
    profile: ProfileState;
  }
}

interface ProfileStoreDependencies {
  scope: StorageScope;
  userId: string;
  repository: ProfileRepository;
}

export function createProfileStore({
  scope,
  userId,
  repository,
}: ProfileStoreDependencies): Promise<StoreApi<ProfileState>> {
  return createPersistedStore<ProfileData, ProfileMembers>(
    { scope, name: 'profile', schema, initialData: { profile: null } },
    (update, get) => ({
      async refreshProfile() {
        await update({ profile: await repository.getProfile(userId) });
      },

      async markStepsConnected() {
        if (get().profile?.stepsConnected === false) await repository.markStepsConnected(userId);
      },
    }),
  );
}
