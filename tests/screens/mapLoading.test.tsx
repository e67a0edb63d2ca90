import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { createDeviceServices } from '../../src/platform/deviceServices';
import { launchApp } from '../../src/platform/launchApp';
import { createFirebaseBackend } from '../../src/session';
import { createMemoryPhone } from '../support/app/memoryPhone';
import { openTab } from '../support/app/renderApp';

// Jest runs a mock's factory when the module is first required, which may be during the imports
// above. The record is therefore global, and the function is hoisted.
function mockRecordModule(name: string, moduleExports: unknown) {
  (globalThis.evaluatedModules ??= []).push(name);
  return moduleExports;
}

jest.mock('@maplibre/maplibre-react-native', () => mockRecordModule('MapLibre', {}));
jest.mock('@turf/turf', () => mockRecordModule('Turf', jest.requireActual('@turf/turf')));
jest.mock('@gorhom/bottom-sheet', () => mockRecordModule('bottom sheet', {}));
jest.mock('../../src/features/map/style/mapPalettes', () =>
  mockRecordModule('styles', jest.requireActual('../../src/features/map/style/mapPalettes')),
);
jest.mock('../support/app/mockBottomSheet', () => ({}));
jest.mock('../../src/platform/map/prepareMapFiles', () => ({
  prepareMapFiles: () => new Promise(() => {}),
}));
jest.mock('../../src/platform/deviceServices', () => ({ createDeviceServices: jest.fn() }));
jest.mock('../../src/session/backend', () => ({ createFirebaseBackend: jest.fn() }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test('the production entry evaluates no map library until the Map tab opens', async () => {
  const { phone, server } = createMemoryPhone();
  await phone.signInAndConnect();
  phone.stopProcess();
  phone.addWalk({ steps: 4_000, meters: 3_000 });
  jest.mocked(createDeviceServices).mockReturnValue(phone.services);
  jest.mocked(createFirebaseBackend).mockReturnValue(server.createBackend());

  launchApp({ push: phone.services.push, createFirebaseClients: jest.fn() });
  await jest.mocked(createDeviceServices).mock.lastCall[0].runBackgroundSync();
  expect(server.progress.totalMeters).toBe(3_000);
  expect(globalThis.evaluatedModules).toBeUndefined();

  const [Root] = jest.mocked(registerRootComponent).mock.lastCall;
  render(<Root />);
  await screen.findByText('Last synced just now');
  expect(globalThis.evaluatedModules).toBeUndefined();

  await openTab('Map');
  expect(globalThis.evaluatedModules.sort()).toEqual([
    'MapLibre',
    'Turf',
    'bottom sheet',
    'styles',
  ]);
});
