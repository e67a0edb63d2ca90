import { z } from 'zod';

import { localDateSchema } from './dates';
import { MAX_EVENT_DAY_COUNT } from './event';

/** validateTeamName reports the real limit; this one only bounds the work of normalizing. */
const MAX_NAME_INPUT_LENGTH = 10_000;

/** Excludes "/" and Firestore's reserved ids, so that a value always names one document. */
export const teamIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const updateProgressRequestSchema = z.object({
  dates: z.array(localDateSchema).max(MAX_EVENT_DAY_COUNT),
});
export const teamNameRequestSchema = z.object({ name: z.string().max(MAX_NAME_INPUT_LENGTH) });
export const joinTeamRequestSchema = z.object({ teamId: teamIdSchema });
export const transferCaptaincyRequestSchema = z.object({ userId: z.string().min(1).max(128) });
