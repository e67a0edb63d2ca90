import type { Milestone, PushMessage, WalkEvent } from '@twende/core';

/** Builds the one notification for all the `milestones` that an upload reached. */
export function buildMilestoneMessage(milestones: Milestone[], event: WalkEvent): PushMessage {
  const names = new Intl.ListFormat('en-GB').format(milestones.map(({ name }) => name));
  const hasFinished = milestones.some(({ kmMark }) => kmMark >= event.lengthKm);
  const praise = hasFinished ? `You walked all ${event.lengthKm} km.` : 'Well walked!';
  const postcards = milestones.length === 1 ? 'Your postcard is' : 'Your postcards are';
  return {
    title: `You reached ${names}!`,
    body: `${praise} ${postcards} ready to share.`,
    data: { type: 'milestone', milestoneIds: milestones.map(({ id }) => id).join(',') },
  };
}
