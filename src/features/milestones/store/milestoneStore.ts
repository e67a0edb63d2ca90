import { localDateSchema, type PassedMilestone } from '@twende/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { createPersistedStore, type StorageScope } from '../../../shared/storage';
import type { MilestoneRepository } from '../services/milestone.repository';

const schema = z.object({
  isLoaded: z.boolean(),
  /** An entry lasts for the whole event, so a lowered total leaves every milestone reached. */
  reachedById: z.record(z.string(), z.object({ reachedDate: localDateSchema, seen: z.boolean() })),
});
type MilestoneData = z.infer<typeof schema>;

interface MilestoneMembers {
  /** The milestones whose notification was tapped. They are celebrated even if already seen. */
  requestedIds: string[];
  requestCelebration: (milestoneIds: string[]) => Promise<void>;
  /** Records milestones that the phone detected, so that celebrations work offline. */
  addPassedMilestones: (passedMilestones: PassedMilestone[]) => Promise<void>;
  /** Changes local state only; `syncMilestones` tells the server. */
  markSeen: (milestoneIds: string[]) => Promise<void>;
  /**
   * Merges the server's documents into local state, then uploads each missing `seen` flag. Local
   * entries dated before `eventStartDate` belong to an earlier event, and are dropped once the
   * server has no document for them.
   */
  syncMilestones: (eventStartDate?: string) => Promise<void>;
}
type MilestoneState = MilestoneData & MilestoneMembers;

declare module '../../../shared/session/types' {
  interface SessionStates {
    milestones: MilestoneState;
  }
}

interface MilestoneStoreDependencies {
  scope: StorageScope;
  userId: string;
  repository: MilestoneRepository;
}

export function createMilestoneStore({
  scope,
  userId,
  repository,
}: MilestoneStoreDependencies): Promise<StoreApi<MilestoneState>> {
  return createPersistedStore<MilestoneData, MilestoneMembers>(
    { scope, name: 'milestones', schema, initialData: { isLoaded: false, reachedById: {} } },
    (update, get) => ({
      requestedIds: [],

      requestCelebration: (milestoneIds) =>
        update({ requestedIds: [...get().requestedIds, ...milestoneIds] }),

      addPassedMilestones(passedMilestones) {
        const reachedById = { ...get().reachedById };
        for (const { milestone, reachedDate } of passedMilestones) {
          reachedById[milestone.id] ??= { reachedDate, seen: false };
        }
        return update({ reachedById });
      },

      markSeen(milestoneIds) {
        const reachedById = { ...get().reachedById };
        for (const [id, reached] of Object.entries(reachedById)) {
          if (milestoneIds.includes(id)) reachedById[id] = { ...reached, seen: true };
        }
        const requestedIds = get().requestedIds.filter((id) => !milestoneIds.includes(id));
        return update({ reachedById, requestedIds });
      },

      async syncMilestones(eventStartDate = '') {
        const documents = await repository.listReachedMilestones(userId);
        const localById = get().reachedById;
        const reachedById = Object.fromEntries(
          Object.entries(localById).filter(([, { reachedDate }]) => reachedDate >= eventStartDate),
        );
        const unsentIds: string[] = [];
        for (const { milestoneId, reachedDate, seen } of documents) {
          const isSeenLocally = localById[milestoneId]?.seen ?? false;
          if (isSeenLocally && !seen) unsentIds.push(milestoneId);
          reachedById[milestoneId] = { reachedDate, seen: seen || isSeenLocally };
        }
        await update({ reachedById, isLoaded: true });
        await Promise.all(unsentIds.map((id) => repository.markSeen(userId, id)));
      },
    }),
  );
}
