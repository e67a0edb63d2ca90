export * from './persistedStore';
export * from './storageScope';
