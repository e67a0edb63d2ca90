// These helpers avoid firebase-admin, whose Firestore client does not load under jest-expo.
export * from '../../../dev/emulators/resetEmulators';
export * from './accounts';
export * from './client';
export * from './documents';
