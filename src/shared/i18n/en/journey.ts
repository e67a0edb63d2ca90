export const journey = {
  start: 'Nairobi',
  finish: 'Lake Nakuru',
  atStart: 'At the start',
  onTheWay: 'On the way to {{milestone}}',
  past: 'Past {{milestone}}',
  finished: 'Finished',
  distanceTo: '{{km}} km to {{milestone}}',
  progressLabel: 'Route progress',
  progressValue: '{{km}} of {{lengthKm}} km',
} as const;
