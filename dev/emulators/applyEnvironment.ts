// Import this file before firebase-admin in any process that uses it against the emulators.
import { ADMIN_SDK_ENVIRONMENT, LOOPBACK_ENVIRONMENT } from './environment';

Object.assign(process.env, LOOPBACK_ENVIRONMENT, ADMIN_SDK_ENVIRONMENT);
