import { z } from 'zod';

import { localDateSchema } from './dates';
import { centsSchema, currencySchema } from './money';

/** Keeps a whole event's upload within one Firestore batch and one progress document. */
export const MAX_EVENT_DAY_COUNT = 400;

const milestoneSchema = z.object({
  id: z.string(),
  routeId: z.string(),
  name: z.string(),
  kmMark: z.number().positive(),
  order: z.int(),
});
export type Milestone = z.infer<typeof milestoneSchema>;

/** The `routes/current` document. `milestones` is in route order and ends with the finish. */
export const walkEventSchema = z.object({
  id: z.string(),
  name: z.string(),
  lengthKm: z.number().positive(),
  polyline: z.array(z.object({ lat: z.number(), lng: z.number() })),
  startDate: localDateSchema,
  endDate: localDateSchema,
  milestones: z.array(milestoneSchema),
  currency: currencySchema,
  defaultGoalCents: centsSchema,
  schoolDayCostCents: centsSchema.positive().optional(),
});
export type WalkEvent = z.infer<typeof walkEventSchema>;

export type EventDates = Pick<WalkEvent, 'startDate' | 'endDate'>;
export type EventPhase = 'upcoming' | 'active' | 'ended';

export function getEventPhase(date: string, event: EventDates): EventPhase {
  if (date < event.startDate) return 'upcoming';
  return date > event.endDate ? 'ended' : 'active';
}

export function isWithinEvent(date: string, event: EventDates): boolean {
  return getEventPhase(date, event) === 'active';
}
