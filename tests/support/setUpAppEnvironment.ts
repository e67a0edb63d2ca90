jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A reused keep-alive connection to an emulator can fail with "other side closed".
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('connection', 'close');
  return nodeFetch(url, { ...options, headers });
};

// Hermes lacks these constructors.
for (const name of ['PluralRules', 'Locale', 'RelativeTimeFormat', 'ListFormat', 'Segmenter']) {
  Reflect.deleteProperty(Intl, name);
}
