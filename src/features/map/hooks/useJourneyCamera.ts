import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapCamera } from '../types';
import { getRoutePosition, ROUTE_BOUNDS } from '../utils/routeGeometry';
import { useJourneyPositions } from './useJourneyPositions';

const CLOSE_ZOOM = 9.6;
/** Room around the route for the pins' names and teammates' markers. */
const MARGIN = { vertical: 36, left: 46, right: 66 };

interface JourneyCamera {
  camera: MapCamera;
  showWalker: () => void;
  showRoute: () => void;
}

/** Frames the selected pin, or else the user's last choice, above the bottom `coveredHeight`. */
export function useJourneyCamera(
  selectedPinId: string | undefined,
  coveredHeight: number,
): JourneyCamera {
  const topInset = useSafeAreaInsets().top;
  const { pins, walkerMeters } = useJourneyPositions();
  // An object, so that repeating a choice after a pan produces a new camera.
  const [choice, setChoice] = useState<{ centerMeters?: number }>({});
  const pinMeters = pins.find((pin) => pin.id === selectedPinId)?.markMeters;

  const camera = useMemo(() => {
    const centerMeters = pinMeters ?? choice.centerMeters;
    const padding = {
      top: topInset + MARGIN.vertical,
      bottom: Math.round(coveredHeight) + MARGIN.vertical,
      left: MARGIN.left,
      right: MARGIN.right,
    };
    return centerMeters === undefined
      ? { bounds: ROUTE_BOUNDS, padding }
      : { center: getRoutePosition(centerMeters), zoom: CLOSE_ZOOM, padding };
  }, [pinMeters, choice, topInset, coveredHeight]);

  return {
    camera,
    showWalker: () => setChoice({ centerMeters: walkerMeters }),
    showRoute: () => setChoice({}),
  };
}
