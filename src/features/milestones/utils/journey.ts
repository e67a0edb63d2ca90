import {
  convertKmToMeters,
  DISPLAY_RESOLUTION_METERS,
  type Milestone,
  type WalkEvent,
} from '@twende/core';

const NEAR_FINISH_FRACTION = 0.9;

export interface JourneyMilestone extends Milestone {
  markMeters: number;
  /** Null until the milestone is reached. */
  reachedDate: string | null;
  /** For display: an unreached milestone is never "0.0 km" away. */
  remainingMeters: number;
}

export interface Journey {
  totalMeters: number;
  lengthMeters: number;
  milestones: JourneyMilestone[];
  lastReached: JourneyMilestone | undefined;
  next: JourneyMilestone | undefined;
  isFinished: boolean;
}

export function describeJourney(
  event: WalkEvent,
  totalMeters: number,
  reachedById: Record<string, { reachedDate: string }>,
): Journey {
  const lengthMeters = convertKmToMeters(event.lengthKm);
  const milestones = event.milestones.map((milestone) => {
    const markMeters = convertKmToMeters(milestone.kmMark);
    const reachedDate = reachedById[milestone.id]?.reachedDate ?? null;
    const remainingMeters = reachedDate
      ? 0
      : Math.max(markMeters - totalMeters, DISPLAY_RESOLUTION_METERS);
    return { ...milestone, markMeters, reachedDate, remainingMeters };
  });
  const lastReached = milestones.findLast((milestone) => milestone.reachedDate !== null);

  return {
    totalMeters,
    lengthMeters,
    milestones,
    lastReached,
    next: milestones.find((milestone) => milestone.reachedDate === null),
    isFinished: Math.max(totalMeters, lastReached?.markMeters ?? 0) >= lengthMeters,
  };
}

export function getRouteSection(
  meters: number,
  lengthMeters: number,
): 'firstHalf' | 'secondHalf' | 'nearFinish' {
  if (meters >= NEAR_FINISH_FRACTION * lengthMeters) return 'nearFinish';
  return meters > lengthMeters / 2 ? 'secondHalf' : 'firstHalf';
}
