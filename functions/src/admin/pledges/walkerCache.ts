import { EMPTY_PROGRESS, profileSchema, progressSchema } from '@twende/core';
import type { DocumentData } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { isProfileDeleted } from '../../profiles/profile.repository';
import type { Database } from '../../shared/database';
import { parseDocument } from '../shared/documents';

const contactSchema = profileSchema.pick({ displayName: true, email: true });
const totalsSchema = progressSchema.pick({ totalMeters: true, flaggedDayCount: true });

/** Omits `activityByDate`, so that a whole event's walkers fit in memory. */
const FIELD_MASK = ['displayName', 'email', 'deletedAt', 'totalMeters', 'flaggedDayCount'];

export interface WalkerSummary extends z.infer<typeof totalsSchema> {
  /** Null when the walker has no active profile. */
  contact: z.infer<typeof contactSchema> | null;
}

export interface WalkerCache {
  loadWalkers: (userIds: string[]) => Promise<void>;
  /** Throws when one of the walker's documents is malformed, or when both are missing. */
  getWalker: (userId: string) => WalkerSummary;
}

/** Reads each walker's profile and total once, however many pledges they have. */
export function createWalkerCache({ firestore, users, progress }: Database): WalkerCache {
  const dataByPath = new Map<string, DocumentData | undefined>();

  function parseCachedDocument<Value>(path: string, schema: z.ZodType<Value>): Value | null {
    const data = dataByPath.get(path);
    return data ? parseDocument(path, data, schema) : null;
  }

  return {
    async loadWalkers(userIds) {
      const references = [...new Set(userIds)]
        .flatMap((userId) => [users.doc(userId), progress.doc(userId)])
        .filter(({ path }) => !dataByPath.has(path));
      if (references.length === 0) return;

      for (const snapshot of await firestore.getAll(...references, { fieldMask: FIELD_MASK })) {
        dataByPath.set(snapshot.ref.path, isProfileDeleted(snapshot) ? undefined : snapshot.data());
      }
    },

    getWalker(userId) {
      const totals = parseCachedDocument(progress.doc(userId).path, totalsSchema);
      const contact = parseCachedDocument(users.doc(userId).path, contactSchema);
      // A deletion can complete between the read of a pledge and the read of its walker.
      if (!totals && !contact) {
        throw new Error(`Account ${userId} does not exist. If it was just deleted, export again.`);
      }
      const { totalMeters, flaggedDayCount } = totals ?? EMPTY_PROGRESS;
      return { totalMeters, flaggedDayCount, contact };
    },
  };
}
