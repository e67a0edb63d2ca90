import { buildUserDocumentId, type ReachedMilestone, reachedMilestoneSchema } from '@twende/core';
import { collection, doc, getDocs, query, updateDoc, where } from 'firebase/firestore/lite';

import { getDocumentFields, type ServerConnection } from '../../../shared/server';

export interface MilestoneRepository {
  listReachedMilestones: (userId: string) => Promise<ReachedMilestone[]>;
  markSeen: (userId: string, milestoneId: string) => Promise<void>;
}

export function createMilestoneRepository(server: ServerConnection): MilestoneRepository {
  return {
    async listReachedMilestones(userId) {
      const snapshot = await server.callFirestore((firestore) =>
        getDocs(query(collection(firestore, 'milestonesReached'), where('userId', '==', userId))),
      );
      return snapshot.docs.map((document) =>
        reachedMilestoneSchema.parse(getDocumentFields(document)),
      );
    },

    markSeen(userId, milestoneId) {
      const documentId = buildUserDocumentId(userId, milestoneId);
      return server.callFirestore((firestore) =>
        updateDoc(doc(firestore, 'milestonesReached', documentId), { seen: true }),
      );
    },
  };
}
