export const METERS_PER_KM = 1000;
/** Distances are displayed and ranked at a resolution of 0.1 km. */
export const DISPLAY_RESOLUTION_METERS = 100;
const ESTIMATED_METERS_PER_STEP = 0.762;

export interface ResolvedDistance {
  distanceMeters: number;
  source: 'device' | 'estimated';
}

export function estimateDistance(steps: number): ResolvedDistance {
  return { distanceMeters: Math.round(steps * ESTIMATED_METERS_PER_STEP), source: 'estimated' };
}

/** Uses `reportedMeters`, or an estimate when the device reported steps without a distance. */
export function resolveDistance(steps: number, reportedMeters: number): ResolvedDistance {
  const distanceMeters = Math.round(reportedMeters);
  if (distanceMeters === 0 && steps > 0) return estimateDistance(steps);
  return { distanceMeters, source: 'device' };
}

export function convertKmToMeters(km: number): number {
  return Math.round(km * METERS_PER_KM);
}

export function roundToDisplayKm(meters: number): number {
  const roundedMeters = Math.round(meters / DISPLAY_RESOLUTION_METERS) * DISPLAY_RESOLUTION_METERS;
  return roundedMeters / METERS_PER_KM;
}
