export * from './runFirebaseRequest';
export * from './serverConnection';
