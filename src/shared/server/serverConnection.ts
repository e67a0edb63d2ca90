import { serializeTimestamps } from '@twende/core';
import type { DocumentSnapshot, Firestore } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { AppError } from '../errors';
import type { FirebaseClients } from '../services';
import { classifyFirebaseError } from './classifyFirebaseError';
import { runFirebaseRequest } from './runFirebaseRequest';

/** Sends the signed-in user's requests. Both methods reject only with an `AppError`. */
export interface ServerConnection {
  callFirestore: <Result>(request: (firestore: Firestore) => Promise<Result>) => Promise<Result>;
  callFunction: (name: string, input?: object) => Promise<unknown>;
}

export function createServerConnection(clients: FirebaseClients): ServerConnection {
  const { auth, firestore, functions } = clients;

  async function sendAuthenticated<Result>(request: () => Promise<Result>): Promise<Result> {
    await auth.authStateReady();
    const user = auth.currentUser;
    if (!user) throw new AppError('sessionExpired');
    // The Functions SDK ignores a failed token refresh, which would then look like an expiry.
    await user.getIdToken();

    try {
      return await request();
    } catch (error) {
      if (classifyFirebaseError(error) !== 'sessionExpired') throw error;
      // After a clock change, the SDK can consider an expired ID token valid.
      await user.getIdToken(true);
      return request();
    }
  }

  return {
    callFirestore: (request) =>
      runFirebaseRequest(() => sendAuthenticated(() => request(firestore))),

    async callFunction(name, input) {
      const callable = httpsCallable(functions, name);
      const result = await runFirebaseRequest(() => sendAuthenticated(() => callable(input)));
      return result.data;
    },
  };
}

/** Returns a document's id and fields in the form that the schemas of `core` parse. */
export function getDocumentFields(snapshot: DocumentSnapshot): unknown {
  return serializeTimestamps({ ...snapshot.data(), id: snapshot.id });
}
