export * from './createTranslator';
export * from './localeFormats';
export * from './useLastSyncedText';
