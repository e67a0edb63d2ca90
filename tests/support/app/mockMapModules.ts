// MapLibre's own components render in tests. Only its native modules and the asset reader are fakes.
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { TurboModuleRegistry } from 'react-native';

export const fakeMapModule = {
  onLog: () => ({ remove() {} }),
  setStop: jest.fn((_viewTag, _stop) => Promise.resolve()),
};

const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name.startsWith('MLRN') ? fakeMapModule : getEnforcing(name)));

// The test renderer has no view tags, and the camera refuses to move without one.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

// Writes to expo-file-system's in-memory mock, as Android copies an asset into the cache.
jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
  const file = new File(Paths.cache, 'asset');
  file.write('asset bytes');
  return Object.assign(this, { localUri: file.uri, downloaded: true });
});
