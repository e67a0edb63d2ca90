// `firebase emulators:exec` runs its command even when the functions failed to load.
import { getFunctionUrl } from './addresses';

/** The Firebase CLI deletes firebase-debug.log after any lower exit code. */
const LOAD_FAILURE_EXIT_CODE = 2;

async function checkFunctionsLoaded(): Promise<void> {
  const response = await fetch(getFunctionUrl('ensureProfile'), { method: 'OPTIONS' });
  if (response.ok) return;
  console.error(
    `The Cloud Functions did not load (HTTP ${response.status}). See firebase-debug.log.`,
  );
  process.exitCode = LOAD_FAILURE_EXIT_CODE;
}

void checkFunctionsLoaded();
