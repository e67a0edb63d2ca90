import type { Team } from '@twende/core';

/** The published coordinates of each pin, independent of the route's polyline. */
export const PIN_COORDINATES: Record<string, [number, number]> = {
  start: [36.81821, -1.28604],
  limuru: [36.63139, -1.10883],
  naivasha: [36.43261, -0.71383],
  nakuru: [36.07, -0.28],
  'lake-nakuru': [36.08378, -0.30883],
};

/** A team of `captainId` and one teammate for each entry of `metersByName`. */
export function buildMapTeam(captainId: string, metersByName: Record<string, number>): Team {
  const joinedAt = '2027-01-01T08:00:00.000Z';
  const teammates = Object.entries(metersByName).map(([displayName, totalMeters], index) => [
    `teammate-${index}`,
    { displayName, totalMeters, joinedAt },
  ]);
  return {
    id: 'team-1',
    name: 'Morning Striders',
    captainId,
    createdAt: joinedAt,
    membersById: {
      [captainId]: { displayName: 'Amina Otieno', totalMeters: 0, joinedAt },
      ...Object.fromEntries(teammates),
    },
  };
}
