export type * from './deviceServices';
export * from './DeviceServicesContext';
export type * from './firebaseClients';
export type * from './health';
export type * from './push';
