import { createFirebaseClients } from './src/platform/firebaseClients';
import { launchApp } from './src/platform/launchApp';
import { createPushService } from './src/platform/push.service';

launchApp({ push: createPushService(), createFirebaseClients });
