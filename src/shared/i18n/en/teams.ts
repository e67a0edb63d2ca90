export const teams = {
  soloTitle: 'Walking solo',
  soloStart: 'Every step counts, with or without a team.',
  soloDistance: 'Your {{km}} km count, with or without a team.',
  soloPanelTitle: 'Want some company?',
  soloPanelMessage: 'Add your kilometres to a team and climb the leaderboard together.',
  leaderboard: 'Leaderboard',
  members: 'Members',
  leading: 'Top of the leaderboard',
  gap: '{{km}} km behind {{name}}',
  together: 'together',
  ordinal: { one: '{{rank}}st', two: '{{rank}}nd', few: '{{rank}}rd', other: '{{rank}}th' },
  rankLabel: 'Rank {{rank}}',
  ofTeams_one: 'of 1 team',
  ofTeams_other: 'of {{teams}} teams',
  memberUnit_one: 'member',
  memberUnit_other: 'members',
  memberCount_one: '1\u00a0member',
  memberCount_other: '{{count}}\u00a0members',
  ownTeam: 'Your team',
  ownTeamDetail: 'Your team · {{members}}',
  you: 'You',
  captainDetail: 'Captain · {{position}}',
  showMoreRows: 'Show more teams',
  moreRowsPending: 'More teams can load once the connection is back.',
  invite: 'Invite people',
  inviteMessage:
    "We're walking from Nairobi to Lake Nakuru to pay school fees for students in Kenya. Join my team, {{name}}:",
  ownTeamFull: 'Your team is full, so nobody else can join.',
} as const;

export const teamName = {
  label: 'Team name',
  createTitle: 'Create a team',
  createMessage: "You'll be its captain. Every walker can see the name.",
  createSubmit: 'Create team',
  renameTitle: 'Rename team',
  renameMessage: "Invitations you've already sent keep working.",
  renameSubmit: 'Save name',
} as const;

export const teamSearch = {
  title: 'Join a team',
  label: 'Search by team name',
  clear: 'Clear search',
  suggestions: 'Teams with room for you',
  results_one: '1 team found',
  results_other: '{{count}} teams found',
  truncated: 'First {{count}} matches. Type more to find others.',
  resultDetail: '{{members}} · {{km}}\u00a0km',
  full: 'Full',
  noResultsTitle: 'No team by that name',
  noResultsMessage: 'Check the spelling, or start this team yourself.',
  noSuggestionsTitle: 'No teams to suggest',
  noSuggestionsMessage: 'Search for a team by name, or start your own.',
} as const;

export const joinTeam = {
  invitationTitle: 'Team invitation',
  message: 'All your kilometres count for the team. Its members will see your name and distance.',
  submit: 'Join team',
  decline: 'Not now',
  fullMessage: 'A team can have up to {{limit}} members.',
  goneMessage: 'It may have been deleted, or the link may be incomplete.',
  memberTitle: "You're in this team",
  memberMessage: 'Your kilometres count for {{name}}.',
  otherTeamTitle: "You're already in a team",
  otherTeamMessage: 'To switch, first leave {{name}}. Your kilometres move with you.',
  openOwnTeam: 'Go to my team',
  findAnother: 'Find another team',
} as const;

export const teamOptions = {
  title: 'Team options',
  captainHint: "You're this team's captain.",
  memberHint: 'Only the captain can rename the team.',
  leave: 'Leave team',
  leaveQuestion: 'Leave {{name}}?',
  leaveMessage: "You keep your kilometres and pledges. The team's total drops by your distance.",
  leaveSubmit: 'Leave',
  delete: 'Delete team',
  deleteQuestion: 'Delete {{name}}?',
  deleteMessage:
    "You're its only member, so leaving deletes the team. You keep your kilometres and pledges.",
  deleteSubmit: 'Delete',
} as const;

export const captainPicker = {
  title: 'Name a new captain',
  stayIntro: 'Choose who leads the team from now on.',
  leaveIntro: 'Every team needs one. Choose who takes over from you.',
  noTeammates: "Everyone else has left, so there's nobody to take over.",
  question: 'Make {{name}} captain?',
  stayMessage: "You'll stay in the team as a member. Only the new captain can undo this.",
  staySubmit: 'Make captain',
  leaveMessage: "You'll then leave the team. You keep your kilometres and pledges.",
  leaveSubmit: 'Hand over and leave',
} as const;
