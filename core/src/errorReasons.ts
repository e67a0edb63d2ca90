import { z } from 'zod';

/** The `details` of a callable's error. The app translates `reason`, so its values are stable. */
export const errorDetailsSchema = z.object({
  reason: z.enum([
    'invalidRequest',
    'profileMissing',
    'accountDeleted',
    'eventMissing',
    'serverBusy',
    'teamNameTooShort',
    'teamNameTooLong',
    'teamNameInvisible',
    'teamNameTaken',
    'teamNotFound',
    'teamFull',
    'alreadyInTeam',
    'notInTeam',
    'notCaptain',
    'captainMustTransfer',
    'memberNotFound',
  ]),
});
export type ErrorReason = z.infer<typeof errorDetailsSchema>['reason'];
