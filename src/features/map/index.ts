export { MapViewContext } from './MapViewContext';
export { LazyJourneyMapScreen as JourneyMapScreen } from './screens/LazyJourneyMapScreen';
export type { MapFileUrls, MapMarker, MapViewComponent, MapViewProps } from './types';
