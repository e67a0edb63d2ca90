import { distance, feature, featureCollection, point } from '@turf/turf';
import type { Feature, FeatureCollection, Geometry, Point } from 'geojson';

import type { MapPress } from '../types';
import { getRoutePosition, ROUTE_LINE, sliceRoute } from './routeGeometry';

export const START_PIN_ID = 'start';

export interface Pin {
  /** A milestone's id, or `START_PIN_ID`. */
  id: string;
  label: string;
  markMeters: number;
  isReached: boolean;
}

type PinFeature = Feature<Point, { pinId: string }>;

const LABEL_OFFSET_EMS = { usual: 1.2, displaced: 3.2 };

/** Keeps each name off the line. */
const labelAnchorsByPinId: Record<string, string> = {
  [START_PIN_ID]: 'top-left',
  naivasha: 'bottom-left',
  nakuru: 'bottom-left',
  'lake-nakuru': 'top',
};

/** Text outside the bundled glyphs would block every layer of the source, the route included. */
function removeUnbundledCharacters(text: string): string {
  return text.replace(/[^\u0020-\u00ff]/g, '');
}

function buildPinFeature(
  { id, label, markMeters, isReached }: Pin,
  isLabelDisplaced: boolean,
): Feature {
  return point(getRoutePosition(markMeters), {
    kind: 'pin',
    pinId: id,
    status: isReached ? 'reached' : 'unreached',
    label: removeUnbundledCharacters(label),
    labelAnchor: labelAnchorsByPinId[id] ?? 'left',
    labelOffset: isLabelDisplaced ? LABEL_OFFSET_EMS.displaced : LABEL_OFFSET_EMS.usual,
  });
}

/** The marker of a finished teammate stays below the gate, so the gate's name moves down. */
export function buildJourneyFeatures(
  pins: Pin[],
  walker: { meters: number; label: string },
  hasFinishedTeammate: boolean,
): FeatureCollection {
  return featureCollection<Geometry>([
    feature(ROUTE_LINE, { kind: 'route' }),
    ...(walker.meters > 0 ? [feature(sliceRoute(walker.meters), { kind: 'walked' })] : []),
    ...pins.map((pin) => buildPinFeature(pin, hasFinishedTeammate && pin === pins.at(-1))),
    point(getRoutePosition(walker.meters), {
      kind: 'walker',
      label: removeUnbundledCharacters(walker.label),
    }),
  ]);
}

function isPinFeature(candidate: Feature): candidate is PinFeature {
  return candidate.properties?.kind === 'pin';
}

/** The touch targets of Nakuru and the gate overlap, so the pin nearest to the press wins. */
export function findPressedPinId({ lngLat, features }: MapPress): string | undefined {
  const [nearestPin] = features
    .filter(isPinFeature)
    .sort((first, second) => distance(first, lngLat) - distance(second, lngLat));
  return nearestPin?.properties.pinId;
}
