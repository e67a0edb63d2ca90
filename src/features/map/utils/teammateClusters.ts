import { distance } from '@turf/turf';

import { dimensions } from '../../../shared/design';
import type { useTeammates } from '../../teams';
import type { LngLat } from '../types';
import { getRoutePosition } from './routeGeometry';

/** At zoom 0 the equator, which the route is close to, spans one 512-point tile. */
const KM_PER_POINT_AT_ZOOM_0 = 40_075 / 512;

export type Teammate = ReturnType<typeof useTeammates>[number];

interface TeammateCluster {
  /** The member who has walked furthest, and whose position is `lngLat`. */
  leader: Teammate;
  lngLat: LngLat;
  members: Teammate[];
}

/** Merges `teammates`, given furthest first, who are less than a touch target apart at `zoom`. */
export function clusterTeammates(teammates: Teammate[], zoom: number): TeammateCluster[] {
  const minGapKm = (dimensions.touchTarget * KM_PER_POINT_AT_ZOOM_0) / 2 ** zoom;

  const clusters: TeammateCluster[] = [];

  for (const teammate of teammates) {
    const lngLat = getRoutePosition(teammate.totalMeters);
    const previous = clusters.at(-1);
    if (previous && distance(previous.lngLat, lngLat) < minGapKm) {
      previous.members.push(teammate);
    } else {
      clusters.push({ leader: teammate, lngLat, members: [teammate] });
    }
  }
  return clusters;
}
