export const common = {
  appName: 'Twende',
  back: 'Back',
  cancel: 'Cancel',
  retry: 'Retry',
  loading: 'Loading',
  loadFailed: "We couldn't load this",
  connectToLoad: 'Connect to the internet, then try again.',
  km: '{{km}} km',
  crashTitle: 'Twende stumbled',
  crashMessage: 'Something went wrong on this screen. Your steps are safe.',
  restart: 'Restart',
} as const;

export const tabs = {
  Home: 'Home',
  Map: 'Map',
  Team: 'Team',
  Fundraising: 'Fundraising',
} as const;

export const sync = {
  never: 'Not synced yet',
  justNow: 'Last synced just now',
  minutesAgo_one: 'Last synced 1 minute ago',
  minutesAgo_other: 'Last synced {{count}} minutes ago',
  atTime: 'Last synced {{time}}',
  onDate: 'Last synced {{date}}, {{time}}',
  syncing: '{{lastSynced}} · Syncing…',
  failure: '{{error}} · {{lastSynced}}',
} as const;
