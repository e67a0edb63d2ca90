import { buildUserDocumentId, type DevicePlatform } from '@twende/core';
import {
  deleteDoc,
  doc,
  type DocumentReference,
  type Firestore,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore/lite';

import type { ServerConnection } from '../../../shared/server';

export interface TokenOwner {
  userId: string;
  installationId: string;
}

export interface DeviceTokenRepository {
  saveToken: (owner: TokenOwner, token: string, platform: DevicePlatform) => Promise<void>;
  deleteToken: (owner: TokenOwner) => Promise<void>;
}

function getTokenReference(firestore: Firestore, owner: TokenOwner): DocumentReference {
  return doc(firestore, 'deviceTokens', buildUserDocumentId(owner.userId, owner.installationId));
}

export function createDeviceTokenRepository(server: ServerConnection): DeviceTokenRepository {
  return {
    saveToken(owner, token, platform) {
      const fields = { userId: owner.userId, token, platform, updatedAt: serverTimestamp() };
      return server.callFirestore((firestore) =>
        setDoc(getTokenReference(firestore, owner), fields),
      );
    },

    deleteToken: (owner) =>
      server.callFirestore((firestore) => deleteDoc(getTokenReference(firestore, owner))),
  };
}
