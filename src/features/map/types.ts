import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement } from 'react';

export type LngLat = [longitude: number, latitude: number];
export type Bounds = [west: number, south: number, east: number, north: number];

export type MapCamera = ({ bounds: Bounds } | { center: LngLat; zoom: number }) & {
  padding: { top: number; right: number; bottom: number; left: number };
};

/** Where a map view serves the bundled files. */
export interface MapFileUrls {
  tilesUrl: string;
  /** A template with `{fontstack}` and `{range}`. */
  glyphsUrl: string;
}

export interface MapMarker {
  id: string;
  /** The position of the top right corner of `content`. */
  lngLat: LngLat;
  content: ReactElement;
  onPress: () => void;
}

export interface MapPress {
  lngLat: LngLat;
  /** The overlay's features within a touch target around `lngLat`. */
  features: Feature[];
}

export interface MapViewProps {
  buildStyle: (urls: MapFileUrls) => StyleSpecification;
  /** One GeoJSON source and its layers, drawn above the style's layers. */
  overlay: { sourceId: string; data: FeatureCollection; layers: LayerSpecification[] };
  markers: MapMarker[];
  /** The view moves whenever it receives a new object, even one with equal values. */
  camera: MapCamera;
  cameraDurationMs: number;
  cameraLimits: { minZoom: number; maxZoom: number; centerBounds: Bounds };
  onOverlayPress: (press: MapPress) => void;
  onZoomChange: (zoom: number) => void;
  onError: (error: unknown) => void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
