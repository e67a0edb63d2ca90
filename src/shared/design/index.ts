export * from './artwork';
export * from './colors';
export * from './paperTheme';
export * from './tokens';
export * from './typography';
