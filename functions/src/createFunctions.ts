import {
  joinTeamRequestSchema,
  teamNameRequestSchema,
  transferCaptaincyRequestSchema,
  updateProgressRequestSchema,
} from '@twende/core';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { runWith } from 'firebase-functions/v1';
import { z } from 'zod';

import { deleteAccount } from './accounts/deletion.service';
import { ensureProfile } from './profiles/profile.service';
import { updateProgress } from './progress/progress.service';
import { deleteSupersededTokens } from './push/push.service';
import { deviceSchema } from './push/pushSender';
import { defineCallable } from './shared/callable';
import { parseSnapshot } from './shared/database';
import type { ServerContext } from './shared/serverContext';
import { createTeam, renameTeam, transferCaptaincy } from './teams/captain.service';
import { joinTeam, leaveTeam } from './teams/membership.service';
import { defineWebsiteFunction } from './website/websiteApi';

const noInputSchema = z.unknown();

/** Returns every Cloud Function by name. Those that send a push are given `pushSecretNames`. */
export function createFunctions(
  context: ServerContext,
  pushSecretNames: string[],
): Record<string, unknown> {
  const { database } = context;
  return {
    ensureProfile: defineCallable(noInputSchema, (userId) => ensureProfile(context, userId)),
    updateProgress: defineCallable(
      updateProgressRequestSchema,
      (userId, { dates }) => updateProgress(context, userId, dates),
      { secrets: pushSecretNames },
    ),

    createTeam: defineCallable(teamNameRequestSchema, (userId, { name }) =>
      createTeam(database, userId, name),
    ),
    renameTeam: defineCallable(teamNameRequestSchema, (userId, { name }) =>
      renameTeam(database, userId, name),
    ),
    joinTeam: defineCallable(joinTeamRequestSchema, (userId, { teamId }) =>
      joinTeam(database, userId, teamId),
    ),
    leaveTeam: defineCallable(noInputSchema, (userId) => leaveTeam(database, userId)),
    transferCaptaincy: defineCallable(transferCaptaincyRequestSchema, (userId, input) =>
      transferCaptaincy(database, userId, input.userId),
    ),

    deleteAccount: defineCallable(noInputSchema, (userId) => deleteAccount(context, userId)),
    cleanUpDeletedAccount: runWith({ failurePolicy: true })
      .auth.user()
      .onDelete((authUser) => deleteAccount(context, authUser.uid)),

    handleWebsiteRequest: defineWebsiteFunction(context, pushSecretNames),

    deduplicateDeviceToken: onDocumentWritten(
      { document: `${database.deviceTokens.path}/{documentId}`, retry: true },
      async (event) => {
        const device = parseSnapshot(event.data?.after, deviceSchema);
        if (device) await deleteSupersededTokens(database, device.token);
      },
    ),
  };
}
