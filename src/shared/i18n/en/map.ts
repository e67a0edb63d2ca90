export const map = {
  label: 'Map of the route. Your position: {{position}}',
  you: 'You',
  gate: 'Park gate',
  credits: 'Natural Earth · GeoNames · GSHHG · SRTM',
  walked: '{{km}} km walked',
  close: 'Close',
  controls: { walker: 'Centre on me', route: 'Whole route', list: 'Milestones' },
  failure: {
    title: "The map didn't load",
    message: 'Your distance still counts, and you can follow it in the list of milestones.',
  },
  teammates: 'Teammates',
  milestone: {
    kmMark: 'km {{km}}',
    reached: 'Reached',
    notReached: 'Not reached yet',
    reachedSummary: 'km {{km}} · Reached {{date}}',
    unreachedSummary: 'km {{km}} · {{remainingKm}} km to go',
    onRoute: 'on the route',
    reachedDate: 'date reached',
    toGo: 'to go',
    atYourPace: 'at your pace',
    today: 'Today',
    tomorrow: 'Tomorrow',
  },
  start: { badge: 'Start', summary: 'The start', date: 'first day', length: 'to the finish' },
  stories: {
    start:
      "Kenya's capital, about 1,700 m above sea level. The route leaves the General Post Office and climbs north-west.",
    limuru:
      'Cool, green highlands at about 2,250 m, on the rim of the Rift Valley. Tea has grown here since 1903.',
    naivasha:
      'A freshwater lake on the floor of the Rift Valley, with hippos in the shallows and Mount Longonot behind.',
    nakuru:
      'A railway camp around 1900, and now a city below the Menengai crater. The park is just down the road.',
    'lake-nakuru':
      'The finish: the gate of a national park known for its flamingos and rhinos, and a World Heritage Site since 2011.',
  },
} as const;
