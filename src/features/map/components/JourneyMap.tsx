import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppTheme } from '../../../shared/design';
import { useJourney, usePositionText } from '../../milestones';
import { useJourneyPositions } from '../hooks/useJourneyPositions';
import type { SheetContent } from '../hooks/useMapSheet';
import { buildBaseStyle } from '../style/baseStyle';
import { buildJourneyLayers } from '../style/journeyLayers';
import { mapPalettes } from '../style/mapPalettes';
import type { MapCamera, MapFileUrls, MapPress, MapViewComponent, MapViewProps } from '../types';
import { buildJourneyFeatures, findPressedPinId } from '../utils/journeyFeatures';
import { clusterTeammates, type Teammate } from '../utils/teammateClusters';
import { TeammateMarker } from './TeammateMarker';

const SOURCE_ID = 'journey';
const CAMERA_DURATION_MS = 600;
const CAMERA_LIMITS: MapViewProps['cameraLimits'] = {
  minZoom: 6.8,
  maxZoom: 10.5,
  centerBounds: [35.9, -1.6, 37, 0],
};

interface JourneyMapProps {
  MapView: MapViewComponent;
  camera: MapCamera;
  teammates: Teammate[];
  onOpenSheet: (content: SheetContent) => void;
  onError: (error: unknown) => void;
}

export function JourneyMap({
  MapView,
  camera,
  teammates,
  onOpenSheet,
  onError,
}: JourneyMapProps): ReactNode {
  const { t } = useTranslation();
  const palette = useAppTheme().dark ? mapPalettes.dark : mapPalettes.light;
  const isMotionReduced = useReducedMotion();
  const { pins, walkerMeters } = useJourneyPositions();
  const position = usePositionText(walkerMeters);
  const { lengthMeters } = useJourney();
  const hasFinishedTeammate = teammates.some(({ totalMeters }) => totalMeters >= lengthMeters);
  const [zoom, setZoom] = useState(CAMERA_LIMITS.minZoom);

  const buildStyle = useCallback((urls: MapFileUrls) => buildBaseStyle(palette, urls), [palette]);
  const overlay = useMemo(
    () => ({
      sourceId: SOURCE_ID,
      data: buildJourneyFeatures(
        pins,
        { meters: walkerMeters, label: t('map.you') },
        hasFinishedTeammate,
      ),
      layers: buildJourneyLayers(SOURCE_ID, palette),
    }),
    [t, pins, walkerMeters, hasFinishedTeammate, palette],
  );
  const markers = clusterTeammates(teammates, zoom).map(({ leader, lngLat, members }) => ({
    id: leader.userId,
    lngLat,
    content: <TeammateMarker name={leader.displayName} otherCount={members.length - 1} />,
    onPress: () => onOpenSheet({ kind: 'teammates', userIds: members.map(({ userId }) => userId) }),
  }));

  function openPressedPin(press: MapPress): void {
    const pinId = findPressedPinId(press);
    if (pinId) onOpenSheet({ kind: 'pin', pinId });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('map.label', { position })}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <ErrorBoundary fallback={null} onError={onError}>
          <MapView
            buildStyle={buildStyle}
            overlay={overlay}
            markers={markers}
            camera={camera}
            cameraDurationMs={isMotionReduced ? 0 : CAMERA_DURATION_MS}
            cameraLimits={CAMERA_LIMITS}
            onOverlayPress={openPressedPin}
            onZoomChange={setZoom}
            onError={onError}
          />
        </ErrorBoundary>
      </View>
    </View>
  );
}
