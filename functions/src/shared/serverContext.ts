import type { App } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { PushSender } from '../push/pushSender';
import { createDatabase, type Database } from './database';

export interface ServerContext {
  auth: Auth;
  database: Database;
  pushSender: PushSender;
}

export function createServerContext(app: App, pushSender: PushSender): ServerContext {
  return { auth: getAuth(app), database: createDatabase(getFirestore(app)), pushSender };
}
