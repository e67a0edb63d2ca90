import '../emulators/applyEnvironment';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createServerContext, type ServerContext } from '../../functions/src/shared/serverContext';
import { EMULATOR_PROJECT_ID } from '../emulators/addresses';
import { createRecordingPushSender } from './recordingPushSender';

/** Connects the functions' logic to the emulators. Call it once per process. */
export function createEmulatorContext(): ServerContext {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID });
  return createServerContext(app, createRecordingPushSender(getFirestore(app)));
}
