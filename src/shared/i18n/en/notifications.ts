export const notifications = {
  channelName: 'Milestones and pledges',
  promptTitle: 'Know the moment you reach {{milestone}}',
  promptMessage: 'We only notify you about milestones and new pledges.',
  accept: 'Notify me',
  decline: 'Not now',
} as const;
