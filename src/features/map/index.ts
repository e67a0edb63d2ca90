export { MapViewContext } from './MapViewContext';
export { JourneyMapScreen } from './screens/JourneyMapScreen';
export type { MapFileUrls, MapMarker, MapViewComponent, MapViewProps } from './types';
