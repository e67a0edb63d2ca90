import { CURRENT_ROUTE_ID, type WalkEvent, walkEventSchema } from '@twende/core';
import { doc, getDoc } from 'firebase/firestore/lite';

import { getDocumentFields, type ServerConnection } from '../../../shared/server';

export interface EventRepository {
  /** Returns null when the organiser has not set up an event. */
  getEvent: () => Promise<WalkEvent | null>;
}

export function createEventRepository(server: ServerConnection): EventRepository {
  return {
    async getEvent() {
      const snapshot = await server.callFirestore((firestore) =>
        getDoc(doc(firestore, 'routes', CURRENT_ROUTE_ID)),
      );
      return snapshot.exists() ? walkEventSchema.parse(getDocumentFields(snapshot)) : null;
    },
  };
}
