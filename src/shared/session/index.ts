export * from './SessionContext';
export type * from './types';
