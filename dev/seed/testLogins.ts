// App entry points import this file, so it imports nothing.

export interface TestLogin {
  email: string;
  password: string;
  displayName: string;
  description: string;
}

const PASSWORD = 'walk-with-us';

export const TEST_LOGINS = {
  captain: {
    email: 'amina@example.org',
    password: PASSWORD,
    displayName: 'Amina Otieno',
    description: 'Captain of Morning Striders, past Limuru, with seven supporters',
  },
  newcomer: {
    email: 'brian@example.org',
    password: PASSWORD,
    displayName: 'Brian Mwangi',
    description: 'Registered on the website, has never opened the app',
  },
  soloWalker: {
    email: 'chloe@example.org',
    password: PASSWORD,
    displayName: 'Chloé Martin',
    description: 'Just short of Limuru, with no team and no supporters',
  },
  finisher: {
    email: 'daniel@example.org',
    password: PASSWORD,
    displayName: 'Daniel Kiprop',
    description: 'Finished the route and met the goal, in Rift Valley Ramblers',
  },
} satisfies Record<string, TestLogin>;
