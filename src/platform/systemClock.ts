import type { Clock } from '../shared/services';

const JANUARY = 0;
const JULY = 6;
/** Exceeds the 32 entries of Hermes's offset cache. */
const CACHE_PROBE_COUNT = 40;

function getOffsetMinutes(year: number, monthIndex: number): number {
  return new Date(Date.UTC(year, monthIndex)).getTimezoneOffset();
}

/**
 * Hermes caches the UTC offsets that Date uses, and React Native does not reset them when the
 * system time zone changes. Hermes reads the zone again on a cache miss, which this forces.
 */
function refreshOffsetCache(currentYear: number): void {
  for (let index = 0; index < CACHE_PROBE_COUNT; index += 1) {
    getOffsetMinutes(currentYear - CACHE_PROBE_COUNT + index, JANUARY);
  }
}

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),

  /**
   * Identifies the zone by Date's own winter and summer offsets, since Date also computes the day
   * boundaries. The system's zone name can change while Date still uses the previous zone.
   */
  getTimeZone() {
    const year = new Date().getUTCFullYear();
    refreshOffsetCache(year);
    return `${getOffsetMinutes(year, JANUARY)}/${getOffsetMinutes(year, JULY)}`;
  },
};
