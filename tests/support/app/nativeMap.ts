import './mockMapModules';

import { fireEvent, screen } from '@testing-library/react-native';

import { LazyMapView } from '../../../src/platform/map/LazyMapView';
import { PIN_COORDINATES } from '../mapFixtures';
import { launchApp, openTab } from './renderApp';
import type { TestPhone } from './testPhone';

/** MapLibre mounts its native view after the first layout. */
export async function layOutMap() {
  fireEvent(
    await screen.findByTestId('native-map-view', { includeHiddenElements: true }),
    'layout',
  );
}

/** Launches a signed-in phone with the native map view, and opens the Map tab. */
export async function launchMap(phone: TestPhone) {
  await launchApp(phone, LazyMapView);
  await openTab('Map');
  await layOutMap();
}

/** `name` is the name of a native view, such as "MLRNCamera". */
export function listNativeViews(name: string) {
  return screen.root.findAll(({ type }) => type === name);
}

export function listMapFeatures(kind: string) {
  const [source] = listNativeViews('MLRNGeoJSONSource');
  return JSON.parse(source.props.data).features.filter(
    ({ properties }) => properties.kind === kind,
  );
}

export function getPinStatus(pinId: string) {
  return listMapFeatures('pin').find(({ properties }) => properties.pinId === pinId).properties
    .status;
}

/** Presses on a pin, with every pin inside the touch target. */
export function pressPin(pinId: string) {
  const [source] = listNativeViews('MLRNGeoJSONSource');
  fireEvent(source, 'press', {
    nativeEvent: { lngLat: PIN_COORDINATES[pinId], features: listMapFeatures('pin') },
  });
}
