export const event = {
  missingTitle: 'No walk has been set up yet',
  missingMessage: "The charity hasn't announced its next walk. When it does, it appears here.",
  checkAgain: 'Check again',
  startsIn_one: 'Starts tomorrow',
  startsIn_other: 'Starts in {{count}} days',
  daysLeft_one: 'Last day',
  daysLeft_other: '{{count}} days left',
  ended: 'Walk ended',
} as const;
