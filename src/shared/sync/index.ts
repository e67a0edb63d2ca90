export * from './backoff';
export * from './runQueue';
export * from './syncStore';
