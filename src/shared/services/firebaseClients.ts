import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

/** The SDK instances of one Firebase app. Each entry point constructs its own. */
export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}
