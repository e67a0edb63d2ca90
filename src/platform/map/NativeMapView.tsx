import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
} from '@maplibre/maplibre-react-native';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MapFileUrls, MapViewProps } from '../../features/map';
import { useDeviceServices } from '../../shared/services';
import { prepareMapFiles } from './prepareMapFiles';

export function NativeMapView({
  buildStyle,
  overlay,
  markers,
  camera,
  cameraDurationMs,
  cameraLimits,
  onOverlayPress,
  onZoomChange,
  onError,
}: MapViewProps): ReactNode {
  const { logger } = useDeviceServices();
  const cameraRef = useRef<CameraRef>(null);
  const [fileUrls, setFileUrls] = useState<MapFileUrls>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    prepareMapFiles().then(setFileUrls, (error) => reportError(error));
  }, []);

  // Until the map has mounted its camera, `initialViewState` carries the value instead.
  useEffect(() => {
    cameraRef.current
      ?.setStop({ ...camera, duration: cameraDurationMs, easing: 'ease' })
      .catch((error) => logger.logError('Camera move failed', error));
  }, [camera, cameraDurationMs, logger]);

  if (!fileUrls) return null;
  return (
    <Map
      testID="native-map"
      mapStyle={buildStyle(fileUrls)}
      // A SurfaceView does not follow the navigator's fade and slide transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      onRegionDidChange={({ nativeEvent }) => onZoomChange(nativeEvent.zoom)}
      onDidFailLoadingMap={() => onError(new Error('MapLibre failed to load mapStyle'))}
    >
      <Camera
        ref={cameraRef}
        initialViewState={camera}
        minZoom={cameraLimits.minZoom}
        maxZoom={cameraLimits.maxZoom}
        maxBounds={cameraLimits.centerBounds}
      />
      <GeoJSONSource
        id={overlay.sourceId}
        data={overlay.data}
        onPress={({ nativeEvent }) => onOverlayPress(nativeEvent)}
      >
        {overlay.layers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {markers.map(({ id, lngLat, content, onPress }) => (
        <Marker key={id} lngLat={lngLat} anchor="top-right" onPress={onPress}>
          {content}
        </Marker>
      ))}
    </Map>
  );
}
