import { normalizeSearchQuery } from '@twende/core';
import { collection, getDocs, query, where } from 'firebase/firestore/lite';

import {
  createWalker,
  listDocuments,
  resetEmulators,
  setEvent,
  type Walker,
} from '../support/emulators';
import { expectErrorReason } from './support/assertions';

let captain: Walker;
let otherWalker: Walker;

async function listTeamNames() {
  return (await listDocuments('teamStandings')).map(({ name }) => name).sort();
}

async function searchTeamNames(text: string) {
  const filter = where('searchPrefixes', 'array-contains', normalizeSearchQuery(text));
  const result = await getDocs(query(collection(otherWalker.firestore, 'teamStandings'), filter));
  return result.docs.map((snapshot) => snapshot.get('name'));
}

beforeEach(async () => {
  await resetEmulators();
  await setEvent();
  captain = await createWalker();
  otherWalker = await createWalker();
});

test.each([
  ['Café Crawlers', 'CAFE'],
  ['🦩🦩🦩', '🦩'],
  ['فريق المشي', 'المشي'],
  ['散歩の会', '散歩'],
  ['Run/Walk', 'walk'],
  ['St. Mary’s', "st mary's"],
  ['__proto__', 'proto'],
])('a team named %s is found by searching for %s', async (name, text) => {
  await captain.callFunction('createTeam', { name });

  expect(await searchTeamNames(text)).toEqual([name]);
});

test('stores a name without its surplus spaces', async () => {
  await captain.callFunction('createTeam', { name: '  Sole   Sisters ' });

  expect(await listTeamNames()).toEqual(['Sole Sisters']);
});

describe.each(['createTeam', 'renameTeam'])('%s', (functionName) => {
  test.each([
    ['teamNameTooShort', 'ab'],
    ['teamNameTooLong', 'a'.repeat(41)],
    ['teamNameInvisible', '\u200b\u200b\u200b'],
  ] as const)('reports %s', async (reason, name) => {
    await expectErrorReason(captain.callFunction(functionName, { name }), reason);
  });
});

describe('with a team named Sole Sisters', () => {
  let teamId: string;

  beforeEach(async () => {
    ({ teamId } = await captain.callFunction('createTeam', { name: 'Sole Sisters' }));
  });

  test('a new team cannot take the name in another case and spacing', async () => {
    const request = otherWalker.callFunction('createTeam', { name: ' sole  SISTERS' });

    await expectErrorReason(request, 'teamNameTaken');
  });

  test('another team cannot be renamed to the name', async () => {
    await otherWalker.callFunction('createTeam', { name: 'Tea Trekkers' });

    const request = otherWalker.callFunction('renameTeam', { name: 'Sole Sisters' });

    await expectErrorReason(request, 'teamNameTaken');
  });

  test('the captain can change only the case of the name', async () => {
    await captain.callFunction('renameTeam', { name: 'SOLE SISTERS' });

    expect(await listTeamNames()).toEqual(['SOLE SISTERS']);
  });

  test('a renamed team is found by its new name', async () => {
    await captain.callFunction('renameTeam', { name: 'Tea Trekkers' });

    expect(await searchTeamNames('trek')).toEqual(['Tea Trekkers']);
  });

  test('renaming frees the name', async () => {
    await captain.callFunction('renameTeam', { name: 'Tea Trekkers' });

    await otherWalker.callFunction('createTeam', { name: 'Sole Sisters' });

    expect(await listTeamNames()).toEqual(['Sole Sisters', 'Tea Trekkers']);
  });

  test('a member cannot rename the team', async () => {
    await otherWalker.callFunction('joinTeam', { teamId });

    await expectErrorReason(otherWalker.callFunction('renameTeam', { name: 'Mine' }), 'notCaptain');
  });

  test('a walker without a team cannot rename one', async () => {
    await expectErrorReason(otherWalker.callFunction('renameTeam', { name: 'Mine' }), 'notInTeam');
  });
});
