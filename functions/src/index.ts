import { initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';

import { createFunctions } from './createFunctions';
import { createGatewayPushSender, PUSH_SECRET_NAMES } from './push/gatewayPushSender';
import { createServerContext } from './shared/serverContext';

const app = initializeApp();
const pushSender = createGatewayPushSender(getMessaging(app), process.env);

export = createFunctions(createServerContext(app, pushSender), PUSH_SECRET_NAMES);
