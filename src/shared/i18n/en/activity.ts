export const health = {
  appName: { ios: 'Apple Health', android: 'Health Connect' },
  openSettings: 'Open health settings',
  permissionSteps: {
    ios: {
      open: 'Open the Health app and tap your profile picture',
      find: 'Tap Apps, then Twende',
      allow: 'Turn on Steps and Walking + Running Distance',
    },
    android: {
      open: 'Open Health Connect',
      find: 'Tap App permissions, then Twende',
      allow: 'Allow Steps and Distance',
    },
  },
} as const;

export const connectSteps = {
  explanation: {
    title: 'Connect your steps once',
    message: 'Then carry your phone as you always do. There is nothing to start or stop.',
  },
  importing: {
    title: 'Adding your steps',
    message: "We're reading your walks from {{healthApp}}. This only takes a moment.",
  },
  denied: {
    title: "We can't see your steps",
    message:
      'Twende needs to read steps and distance from {{healthApp}} to move you along the route.',
  },
  updateRequired: {
    title: 'Get Health Connect',
    message:
      'Android keeps your steps in Health Connect. Install or update it from Google Play, then come back here.',
  },
  unsupported: {
    title: "This phone can't share steps",
    message:
      "{{healthApp}} isn't available here. Sign in on an iPhone, or on a phone with Android 9 or later, to count your walks.",
  },
  failed: {
    title: "We couldn't add your steps",
    message: 'Nothing is lost: your steps are still in {{healthApp}}. Please try again.',
  },
  onlyStepsTitle: 'Only steps and distance',
  onlyStepsMessage: 'We read nothing else from {{healthApp}}',
  noLocationTitle: 'Never your location',
  noLocationMessage: 'Your place on the map is virtual',
  earlierWalksTitle: 'Earlier walks count',
  earlierWalksMessage: 'We add your steps since {{date}}',
  earlierWalksUndated: 'We add your steps since the walk began',
  upcomingTitle: 'Ready for the first day',
  upcomingMessage: 'Your steps count from {{date}}',
  newPhoneHint: 'New iPhone? Walk with it for a few minutes first, then tap Retry.',
  connect: { ios: 'Connect Apple Health', android: 'Connect with Health Connect' },
  install: 'Open Google Play',
  importProgress: 'Import progress',
  percentDone: '{{percent}}% done',
} as const;

export const days = {
  title: 'Your days',
  totalSteps: 'steps',
  dailyMean: 'a day',
  bestDay: 'best day',
  today: 'Today',
  yesterday: 'Yesterday',
  steps_one: '1 step',
  steps_other: '{{steps}} steps',
  chartBar: '{{day}}: {{km}} km',
  emptyTitle: 'No days yet',
  emptyMessage: 'Each day that you walk during the event is listed here.',
  status: {
    waiting: 'Waiting to sync',
    refused: 'Not saved',
    estimated: 'Estimated',
    inReview: 'In review',
    notCounted: 'Not counted',
  },
  explanation: {
    waiting: 'Already in your total. It reaches your team and supporters at the next sync.',
    refused: "The server refused this day. Check your phone's date and time; we keep trying.",
    estimated: 'Your phone gave steps but no usable distance, so we count 0.762 m a step.',
    inReview: 'The charity checks days above 100,000 steps or 100 km before they count.',
    notCounted: "The charity reviewed this day and didn't count it.",
  },
} as const;

export const stepsHelp = {
  title: 'Steps not showing?',
  intro: 'Twende shows the steps that {{healthApp}} holds. First check that Twende may read them.',
  otherCauses: 'Other things to check',
  recheck: 'Check all my days again',
  recheckDone: "We've read every day of the walk again.",
  recheckFailed: "We still can't read your steps.",
  tips: {
    ios: {
      source: {
        title: 'Turn on Fitness Tracking',
        message: 'Find it in Settings, under Privacy & Security, then Motion & Fitness.',
      },
      watch: {
        title: 'Wearing a watch?',
        message:
          'Its steps appear once it has synced with Apple Health. Open its app to hurry it along.',
      },
      background: {
        title: 'Open Twende now and then',
        message: "A locked iPhone doesn't share steps. We catch up whenever you open the app.",
      },
    },
    android: {
      source: {
        title: 'Use an app that counts steps',
        message:
          'Many phones need an app such as Samsung Health or Fitbit to write steps to Health Connect.',
      },
      watch: {
        title: 'Wearing a watch?',
        message: 'Open its app and allow it to write steps and distance to Health Connect.',
      },
      background: {
        title: 'Allow past and background data',
        message: "Both are under Additional access in Twende's Health Connect permissions.",
      },
    },
  },
} as const;
