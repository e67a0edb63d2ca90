import { setTimeout } from 'node:timers/promises';

import { initializeApp } from 'firebase-admin/app';

import type { PushSender } from '../../push/pushSender';
import { createServerContext, type ServerContext } from '../../shared/serverContext';
import { describeError } from './errors';

const MS_PER_SECOND = 1000;

export interface ConnectionOptions {
  project: string;
  /** In seconds. */
  timeout: number;
}

/**
 * The APNs key stays in Secret Manager, and a recount must not notify thousands of phones, so this
 * tool sends no push. The app celebrates a new milestone when it next opens.
 */
const discardingPushSender: PushSender = { sendMessage: () => Promise.resolve('sent') };

async function rejectAfterTimeout(timeoutSeconds: number, signal: AbortSignal): Promise<never> {
  await setTimeout(timeoutSeconds * MS_PER_SECOND, undefined, { signal });
  throw new Error(`no response within ${timeoutSeconds} s`);
}

/** Reads one document first, so that an unreachable project fails before any work begins. */
export async function connectToProject(options: ConnectionOptions): Promise<ServerContext> {
  const app = initializeApp({ projectId: options.project });
  const context = createServerContext(app, discardingPushSender);
  const timeoutController = new AbortController();
  try {
    await Promise.race([
      context.database.event.get(),
      rejectAfterTimeout(options.timeout, timeoutController.signal),
    ]);
    return context;
  } catch (error) {
    throw new Error(
      `Cannot read Firestore in project ${options.project}: ${describeError(error)}\n` +
        'Nothing was changed. Check the project id and the network, and that you have run "gcloud auth application-default login".',
      { cause: error },
    );
  } finally {
    timeoutController.abort();
  }
}
