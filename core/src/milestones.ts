import { z } from 'zod';

import { type ActivityByDate, listCountedDays } from './activity';
import { localDateSchema } from './dates';
import { convertKmToMeters } from './distance';
import type { EventDates, Milestone, WalkEvent } from './event';

/** The `milestonesReached/{userId_milestoneId}` document. */
export const reachedMilestoneSchema = z.object({
  userId: z.string(),
  milestoneId: z.string(),
  reachedAt: z.iso.datetime(),
  reachedDate: localDateSchema,
  seen: z.boolean(),
});
export type ReachedMilestone = z.infer<typeof reachedMilestoneSchema>;

export interface PassedMilestone {
  milestone: Milestone;
  /** The day whose distance passed the milestone's km mark. */
  reachedDate: string;
}

export function listPassedMilestones(
  activityByDate: ActivityByDate,
  event: EventDates & Pick<WalkEvent, 'milestones'>,
): PassedMilestone[] {
  const passedMilestones: PassedMilestone[] = [];
  let totalMeters = 0;
  for (const day of listCountedDays(activityByDate, event)) {
    const previousMeters = totalMeters;
    totalMeters += day.distanceMeters;
    for (const milestone of event.milestones) {
      const markMeters = convertKmToMeters(milestone.kmMark);
      if (previousMeters < markMeters && markMeters <= totalMeters) {
        passedMilestones.push({ milestone, reachedDate: day.date });
      }
    }
  }
  return passedMilestones;
}
