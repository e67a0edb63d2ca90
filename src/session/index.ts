export * from './appRuntime';
export * from './backend';
export * from './SessionProvider';
