export * from './useAction';
export * from './useClock';
export * from './useIsOffline';
