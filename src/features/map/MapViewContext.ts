import { createContext } from 'react';

import type { MapViewComponent } from './types';

export const MapViewContext = createContext<MapViewComponent | null>(null);
