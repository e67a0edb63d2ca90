import { convertKmToMeters, type Pledge } from '@twende/core';

import { splitMeters } from './splitMeters';
import { TEST_LOGINS } from './testLogins';

type SamplePledge = Pick<Pledge, 'supporterName' | 'type' | 'amountCents'> & Partial<Pledge>;

export interface SampleWalker {
  displayName: string;
  /** The distance walked before today. */
  totalMeters: number;
  pledges?: SamplePledge[];
}

export interface SampleTeam {
  name: string;
  /** The first member is the captain. */
  members: SampleWalker[];
}

// The two lengths are coprime, so each index below their product gives a different full name.
const FIRST_NAMES = (
  'Wanjiru Oliver Achieng Hannah Kamau Sofia Njeri Ethan Faith Omar Mercy Lukas Zawadi Emily ' +
  'Baraka Mei Joseph Aisha Peter Nia Samuel Isla Juma'
).split(' ');
const LAST_NAMES = (
  'Njoroge Clarke Odhiambo Patel Chebet Evans Mutua García Wekesa Hughes Karanja Novak Barasa ' +
  'Lindqvist Maina Reid Hassan'
).split(' ');

/** Each entry is a name, a member count and the combined km. Two teams tie at 356.2 km. */
const GENERATED_TEAMS: [string, number, number][] = [
  ['Class of 2004', 9, 611],
  ['Tea Trekkers', 7, 424.9],
  ['Lunchtime Loop', 8, 356.2],
  ['Flamingo Feet', 5, 356.2],
  ['Sole Sisters', 4, 240.8],
  ['The Dog Walkers', 3, 198.1],
  ['Pole Pole Club', 5, 187.4],
  ['Harambee Hikers', 4, 176.9],
  ["St Mary's Staff Room", 4, 168.3],
  ['Walkie Talkies', 3, 155.7],
  ['Nairobi Night Owls', 3, 149.2],
  ['Café Crawlers', 4, 137.5],
  ['Acacia Amblers', 3, 126.8],
  ['The Accounts Department', 3, 118.4],
  ['Longonot Legends', 2, 109.6],
  ['Book Club on Foot', 3, 97.3],
  ['Pram Pushers', 3, 88.1],
  ['Jacaranda Joggers', 2, 81.7],
  ['Blister Brigade', 2, 74.5],
  ['Sunday Strollers', 2, 63.9],
  ['Kisumu Cousins', 2, 55.2],
  ['Grandparents United', 2, 47.6],
  ['Two Left Feet', 2, 38.4],
  ['Zebra Crossing', 1, 29.8],
  ['The Scenic Route', 1, 17.3],
  ['Late Starters', 1, 6.5],
];
const LEADING_TEAM_GENERATED_COUNT = 13;

function generateMembers(firstIndex: number, memberCount: number, km: number): SampleWalker[] {
  return splitMeters(convertKmToMeters(km), memberCount).map((totalMeters, offset) => {
    const firstName = FIRST_NAMES[(firstIndex + offset) % FIRST_NAMES.length];
    const lastName = LAST_NAMES[(firstIndex + offset) % LAST_NAMES.length];
    return { displayName: `${firstName} ${lastName}`, totalMeters };
  });
}

function generateTeams(): SampleTeam[] {
  let nextIndex = LEADING_TEAM_GENERATED_COUNT;
  return GENERATED_TEAMS.map(([name, memberCount, km]) => {
    const members = generateMembers(nextIndex, memberCount, km);
    nextIndex += memberCount;
    return { name, members };
  });
}

const captain: SampleWalker = {
  displayName: TEST_LOGINS.captain.displayName,
  totalMeters: 59_300,
  pledges: [
    { supporterName: 'Mary N.', type: 'perKm', amountCents: 200 },
    { supporterName: 'James O.', type: 'fixed', amountCents: 10_000, status: 'paid' },
    { supporterName: 'Ruth H.', type: 'perKm', amountCents: 100, capCents: 10_000 },
    { supporterName: 'Sam C.', type: 'fixed', amountCents: 5_000, status: 'paid' },
    { supporterName: 'Eve A.', type: 'perKm', amountCents: 50, capCents: 2_500, status: 'paid' },
    { supporterName: 'Victor L.', type: 'perKm', amountCents: 50, capCents: 2_000 },
    { supporterName: 'Lucy W.', type: 'fixed', amountCents: 1_500 },
  ],
};

const finisher: SampleWalker = {
  displayName: TEST_LOGINS.finisher.displayName,
  totalMeters: 171_400,
  pledges: [
    { supporterName: 'Kiprop family', type: 'fixed', amountCents: 40_000, status: 'paid' },
    { supporterName: 'Thursday Run Club', type: 'fixed', amountCents: 25_000, status: 'paid' },
    { supporterName: 'Helen T.', type: 'perKm', amountCents: 100 },
    { supporterName: 'Mark D.', type: 'fixed', amountCents: 2_000, status: 'cancelled' },
  ],
};

export const SOLO_WALKER: SampleWalker = {
  displayName: TEST_LOGINS.soloWalker.displayName,
  totalMeters: 31_200,
};

export const SAMPLE_TEAMS: SampleTeam[] = [
  {
    name: 'Rift Valley Ramblers',
    members: [...generateMembers(0, LEADING_TEAM_GENERATED_COUNT, 731.1), finisher],
  },
  {
    name: 'Morning Striders',
    members: [
      captain,
      { displayName: 'David Kimani', totalMeters: 104_200 },
      { displayName: 'Priya Shah', totalMeters: 91_700 },
      { displayName: 'Tom Bennett', totalMeters: 73_000 },
      { displayName: 'Grace Wambui', totalMeters: 52_900 },
      { displayName: 'Leo Moreau', totalMeters: 22_100 },
    ],
  },
  ...generateTeams(),
];
