import { CURRENT_ROUTE_ID } from './documents';
import type { WalkEvent } from './event';
import polyline from './routePolyline.json';

type Route = Pick<WalkEvent, 'id' | 'name' | 'lengthKm' | 'polyline' | 'milestones'>;

/** The A104 from Nairobi's General Post Office to the main gate of Lake Nakuru National Park. */
export const ROUTE: Route = {
  id: CURRENT_ROUTE_ID,
  name: 'Nairobi to Lake Nakuru',
  lengthKm: 156.6,
  polyline,
  milestones: [
    { id: 'limuru', routeId: CURRENT_ROUTE_ID, name: 'Limuru', kmMark: 33.7, order: 1 },
    { id: 'naivasha', routeId: CURRENT_ROUTE_ID, name: 'Naivasha', kmMark: 86.2, order: 2 },
    { id: 'nakuru', routeId: CURRENT_ROUTE_ID, name: 'Nakuru', kmMark: 153, order: 3 },
    { id: 'lake-nakuru', routeId: CURRENT_ROUTE_ID, name: 'Lake Nakuru', kmMark: 156.6, order: 4 },
  ],
};
