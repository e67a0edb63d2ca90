import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClients } from '../src/shared/services';
import { EMULATOR_HOST, EMULATOR_PORTS } from './emulators/addresses';

export function connectEmulators(clients: FirebaseClients, host: string = EMULATOR_HOST): void {
  connectAuthEmulator(clients.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, EMULATOR_PORTS.functions);
}
