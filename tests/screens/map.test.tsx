import { act, fireEvent, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { BackHandler } from 'react-native';

import { LazyMapView } from '../../src/platform/map/LazyMapView';
import { dismissCelebration, WALK_PAST_LIMURU, walkAndSync } from '../support/app/celebration';
import { createMemoryPhone } from '../support/app/memoryPhone';
import { fakeMapModule } from '../support/app/mockMapModules';
import {
  launchMap,
  layOutMap,
  listMapFeatures,
  listNativeViews,
  pressPin,
} from '../support/app/nativeMap';
import { launchApp, launchHome, openTab, pressButton } from '../support/app/renderApp';
import { buildMapTeam, PIN_COORDINATES } from '../support/mapFixtures';

/** Opens the map of a walker who has covered 10 km. */
async function openMap(teammateMetersByName?: Record<string, number>) {
  const { phone, server } = createMemoryPhone();
  if (teammateMetersByName) {
    server.teams = [buildMapTeam(server.profile.id, teammateMetersByName)];
    server.profile = { ...server.profile, teamId: server.teams[0].id };
  }
  phone.addWalk({ steps: 13_000, meters: 10_000, daysAgo: 1 });
  await phone.signInAndConnect();
  await launchMap(phone);
  return phone;
}

function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}

function getCameraStop() {
  return fakeMapModule.setStop.mock.lastCall?.[1];
}

function emitMapEvent(name: string, nativeEvent = {}) {
  fireEvent(listNativeViews('MLRNMapView')[0], name, { nativeEvent });
}

describe('progress', () => {
  test('shows the distance to the next milestone', async () => {
    await openMap();

    expect(screen.getByText('23.7 km to Limuru')).toBeOnTheScreen();
  });

  test("tells screen readers the walker's position", async () => {
    await openMap();

    expect(screen.getByRole('img', { name: /On the way to Limuru$/ })).toBeOnTheScreen();
  });

  test('shows Finished beyond the end of the route', async () => {
    const phone = await openMap();

    await walkAndSync(
      phone,
      ...[2, 3].map((daysAgo) => ({ steps: 99_000, meters: 80_000, daysAgo })),
    );
    await dismissCelebration();

    expect(await screen.findByRole('heading', { name: '170.0 km walked' })).toBeOnTheScreen();
    expect(screen.getByText('Finished')).toBeOnTheScreen();
  });

  test('shows the last sync time while offline', async () => {
    const phone = await openMap();

    act(() => phone.setState({ isOffline: true }));

    expect(await screen.findByText(/^You're offline · Last synced/)).toBeOnTheScreen();
  });
});

describe('the native view', () => {
  test('reads tiles and glyphs from local files that exist', async () => {
    await openMap();

    const { glyphs, sources } = JSON.parse(listNativeViews('MLRNMapView')[0].props.mapStyle);
    const glyphUrl = glyphs.replace('{fontstack}', 'italic').replace('{range}', '0-255');

    expect(new File(glyphUrl).exists).toBe(true);
    expect(sources.terrain.url).toMatch(/^pmtiles:\/\/file:\/\//);
  });

  test('centres on the walker', async () => {
    await openMap();

    await pressButton('Centre on me');

    expect(getCameraStop().center).toEqual(listMapFeatures('walker')[0].geometry.coordinates);
  });

  test('returns to the whole route after a pan', async () => {
    await openMap();
    fakeMapModule.setStop.mockClear();

    await pressButton('Whole route');

    expect(getCameraStop()).toMatchObject(listNativeViews('MLRNCamera')[0].props.initialViewState);
  });

  test('leaves the camera alone during a sync', async () => {
    const phone = await openMap();
    fakeMapModule.setStop.mockClear();

    await walkAndSync(phone, { steps: 1_000 });

    expect(fakeMapModule.setStop).not.toHaveBeenCalled();
  });

  test('centres on a pressed pin', async () => {
    await openMap();

    pressPin('naivasha');

    expect(getCameraStop().center).toEqual(
      PIN_COORDINATES.naivasha.map((value) => expect.closeTo(value)),
    );
  });
});

describe('the pin sheet', () => {
  test.each([
    ['start', 'Nairobi'],
    ['nakuru', 'Nakuru'],
    ['lake-nakuru', 'Lake Nakuru'],
  ])('opens for %s when that pin is nearest to the press', async (pinId, name) => {
    await openMap();

    pressPin(pinId);

    expect(queryHeading(name)).toBeOnTheScreen();
  });

  test('shows the km mark, distance to go and forecast of an unreached milestone', async () => {
    await openMap();

    pressPin('limuru');

    expect(screen.getByLabelText('km 33.7 on the route')).toBeOnTheScreen();
    expect(screen.getByLabelText('23.7 km to go')).toBeOnTheScreen();
    expect(screen.getByLabelText(/ at your pace$/)).toBeOnTheScreen();
  });

  test('offers no Share for an unreached milestone', async () => {
    await openMap();

    pressPin('limuru');

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  test('omits a forecast that falls after the end of the event', async () => {
    await openMap();

    pressPin('nakuru');

    expect(screen.queryByText('at your pace')).toBeNull();
  });

  test('shows the date and Share for a reached milestone', async () => {
    await walkAndSync(await openMap(), { ...WALK_PAST_LIMURU, daysAgo: 3 });
    await dismissCelebration();

    pressPin('limuru');

    expect(screen.getByLabelText('January 12 date reached')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
  });

  test('opens from the milestone list', async () => {
    await openMap();

    await pressButton('Milestones');
    await pressButton('Naivasha');

    expect(queryHeading('Naivasha')).toBeOnTheScreen();
  });

  test("opens from Home's next milestone each time", async () => {
    await launchHome(createMemoryPhone().phone);
    await pressButton('33.7 km to Limuru');
    await pressButton('Close');
    expect(queryHeading('Limuru')).toBeNull();

    await openTab('Home');
    await pressButton('33.7 km to Limuru');

    expect(queryHeading('Limuru')).toBeOnTheScreen();
  });

  test("closes on Android's back button, without leaving the tab", async () => {
    await openMap();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    pressPin('limuru');
    const [, handleBack] = addListener.mock.lastCall;

    const isHandled = await act(async () => handleBack());

    expect(isHandled).toBe(true);
    expect(queryHeading('Limuru')).toBeNull();
  });
});

describe('teammates', () => {
  const NEARBY_TEAMMATES = { 'Brian Mwangi': 25_000, 'Chloe Kamau': 20_000 };

  test('separates nearby markers when the map zooms in', async () => {
    await openMap(NEARBY_TEAMMATES);
    expect(listNativeViews('MLRNPointAnnotation')).toHaveLength(1);

    emitMapEvent('regionDidChange', { zoom: 10.5 });

    expect(listNativeViews('MLRNPointAnnotation')).toHaveLength(2);
  });

  test('lists the members of a pressed marker', async () => {
    await openMap({ ...NEARBY_TEAMMATES, 'Daniel Patel': 120_000 });

    fireEvent.press(screen.getByText('+1', { includeHiddenElements: true }));

    expect(screen.getAllByText(/^(Brian Mwangi|Chloe Kamau)$/)).toHaveLength(2);
    expect(screen.queryByText('Daniel Patel')).toBeNull();
  });
});

describe('a map that fails to load', () => {
  test('says so when its files cannot be copied', async () => {
    const { phone } = createMemoryPhone();
    await phone.signInAndConnect();
    await launchApp(phone, LazyMapView);
    await openTab('Home');
    jest.mocked(Asset.prototype.downloadAsync).mockRejectedValueOnce(new Error('ENOSPC'));

    await openTab('Map');

    expect(await screen.findByRole('heading', { name: "The map didn't load" })).toBeOnTheScreen();
  });

  test('loads on Retry', async () => {
    await openMap();
    emitMapEvent('didFailLoadingMap');

    await pressButton('Retry');
    await layOutMap();

    expect(listMapFeatures('pin')).toHaveLength(5);
  });

  test('keeps the milestone list usable', async () => {
    await openMap();
    emitMapEvent('didFailLoadingMap');

    await pressButton('Milestones');
    await pressButton('Limuru');

    expect(queryHeading('Limuru')).toBeOnTheScreen();
  });
});
