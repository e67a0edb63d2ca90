import { teamIdSchema, type TeamStanding, teamStandingSchema } from '@twende/core';
import {
  collection,
  doc,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore/lite';

import type { ServerConnection } from '../../../shared/server';

const COLLECTION_NAME = 'teamStandings';

export interface StandingRepository {
  /** Resolves to null when the team does not exist. */
  getStanding: (teamId: string) => Promise<TeamStanding | null>;
  /** Lists the leading teams, farthest first. */
  listStandings: (rowLimit: number) => Promise<TeamStanding[]>;
  /** `prefix` is a result of `normalizeSearchQuery`. */
  searchStandings: (prefix: string, rowLimit: number) => Promise<TeamStanding[]>;
  countTeamsFrom: (minMeters: number) => Promise<number>;
  /** Returns the lowest team that has at least `minMeters`. */
  getLowestStandingFrom: (minMeters: number) => Promise<TeamStanding | null>;
}

export function createStandingRepository(server: ServerConnection): StandingRepository {
  async function queryStandings(...constraints: QueryConstraint[]): Promise<TeamStanding[]> {
    const snapshot = await server.callFirestore((firestore) =>
      getDocs(query(collection(firestore, COLLECTION_NAME), ...constraints)),
    );
    return snapshot.docs.map((document) => teamStandingSchema.parse(document.data()));
  }

  return {
    async getStanding(teamId) {
      // A mistyped link can hold an id that Firestore refuses to look up.
      if (!teamIdSchema.safeParse(teamId).success) return null;
      const snapshot = await server.callFirestore((firestore) =>
        getDoc(doc(firestore, COLLECTION_NAME, teamId)),
      );
      return snapshot.exists() ? teamStandingSchema.parse(snapshot.data()) : null;
    },

    listStandings: (rowLimit) => queryStandings(orderBy('combinedMeters', 'desc'), limit(rowLimit)),

    searchStandings: (prefix, rowLimit) =>
      queryStandings(
        where('searchPrefixes', 'array-contains', prefix),
        orderBy('combinedMeters', 'desc'),
        limit(rowLimit),
      ),

    async countTeamsFrom(minMeters) {
      const filter = where('combinedMeters', '>=', minMeters);
      const snapshot = await server.callFirestore((firestore) =>
        getCount(query(collection(firestore, COLLECTION_NAME), filter)),
      );
      return snapshot.data().count;
    },

    async getLowestStandingFrom(minMeters) {
      const [standing] = await queryStandings(
        where('combinedMeters', '>=', minMeters),
        orderBy('combinedMeters'),
        limit(1),
      );
      return standing ?? null;
    },
  };
}
