import Constants from 'expo-constants';
import { z } from 'zod';

import { createFirebaseClients } from '../../src/platform/firebaseClients';
import { launchApp } from '../../src/platform/launchApp';
import { connectEmulators } from '../connectEmulators';
import { createFakePushService } from '../fakes/fakePushService';

launchApp({
  push: createFakePushService(),
  createFirebaseClients(options) {
    const clients = createFirebaseClients(options);
    connectEmulators(clients, z.string().parse(Constants.expoConfig?.extra?.emulatorHost));
    return clients;
  },
});
