import { test } from '../support/browser/previewApp';
import { createWalker } from '../support/emulators';
import { writeOwnTeam, writeTeams } from '../support/teamDocuments';
import { buildRankedTeams, buildTeam, buildTeamOfSize } from '../support/teams';
import { createWalkerWithDays } from '../support/walkerHistory';

const LONGEST_NAME = 'Wednesday Wanderers of Westlands Nairobi';
const UPLOADED_METERS = 59_300;
const OTHER_TEAMS = [
  buildTeamOfSize('Rift Valley Ramblers', 50, 902_500),
  buildTeamOfSize('Class of 2004', 9, 611_000),
  buildTeamOfSize('Tea Trekkers', 7, 415_800),
  buildTeamOfSize('Lunchtime Loop', 8, 356_200),
  buildTeamOfSize('Flamingo Feet', 5, 356_220),
  buildTeamOfSize('Riverside Runners', 4, 240_800),
  buildTeamOfSize('The Dog Walkers', 3, 198_100),
];
const TEAMMATES = [
  { displayName: 'David K.', totalMeters: 104_200 },
  { displayName: 'Priya S.', totalMeters: 91_700 },
  { displayName: 'Tom B.', totalMeters: 73_000 },
  { displayName: 'Grace Wanjiru-Montgomery', totalMeters: 52_900 },
  { displayName: 'Leo M.', totalMeters: 22_100 },
];

async function createCaptain(teamName: string, teammates = TEAMMATES) {
  const walker = await createWalkerWithDays();
  const { userId, displayName } = walker;
  const captain = { userId, displayName, totalMeters: UPLOADED_METERS };
  await writeOwnTeam(userId, buildTeam(teamName, [captain, ...teammates]));
  return walker;
}

function openInvitation(page, teamId: string) {
  return page.evaluate(
    (url) => window.preview.device.openLink(url),
    `twende://teams/${teamId}/join`,
  );
}

test('a walker without a team', async ({ app, page }) => {
  await writeTeams(OTHER_TEAMS);
  await (await createWalker()).callFunction('createTeam', { name: 'Sole Sisters' });
  await app.open();
  await app.signInAndConnect(await createWalkerWithDays());
  await app.openTab('Team');
  await app.expectText('Walking solo');
  await app.captureState('team-solo');

  await app.pressButton('Join a team');
  await app.expectText('Teams with room for you');
  await app.captureState('team-search-suggestions');
  await page.getByLabel('Search by team name').fill('ri');
  await app.expectText('2 teams found');
  await app.captureState('team-search-results');
  await page.getByLabel('Search by team name').fill('Night Owls');
  await app.expectText('No team by that name');
  await app.captureState('team-search-none');
  await app.pressButton('Back');

  await app.pressButton('Create a team');
  await app.captureState('team-create');
  await page.getByLabel('Team name').fill('sole sisters');
  await app.pressButton('Create team');
  await app.expectText('Another team already has that name');
  await app.captureState('team-create-taken');
  await page.getByLabel('Team name').fill('Night Owls');
  await app.pressButton('Create team');
  await app.expectText('Your team · 1 member');
  await app.captureState('team-new');

  await app.pressButton('Team options');
  await app.pressButton('Delete team');
  await app.captureState('team-confirm-delete');
});

test('a captain', async ({ app, page }) => {
  await writeTeams(OTHER_TEAMS);
  await app.open();
  await app.signInAndConnect(await createCaptain('Morning Striders'));
  await app.setDeviceState({ serverMode: 'hanging' });
  await app.openTab('Team');
  await app.captureState('team-first-load');
  await app.setDeviceState({ serverMode: 'working', isOffline: true });
  await app.expectText('Retry');
  await app.captureState('team-load-failed');

  await app.setDeviceState({ isOffline: false });
  await app.expectText('behind Tea Trekkers');
  await app.captureState('team-leaderboard');
  await app.openTab('Members');
  await app.captureState('team-members');

  await app.pressButton('Team options');
  await app.captureState('team-options');
  await app.pressButton('Rename team');
  await page.getByLabel('Team name').fill('MS');
  await app.pressButton('Save name');
  await app.captureState('team-rename-invalid');
  await app.pressButton('Cancel');

  await app.pressButton('Leave team');
  await app.captureState('team-captain-picker');
  await app.pressButton(/Priya S/);
  await app.captureState('team-confirm-handover');
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await app.pressButton('Back');

  await app.openTab('Leaderboard');
  await app.setDeviceState({ isOffline: true });
  await app.captureState('team-offline');
  await app.setDeviceState({ serverMode: 'failing', isOffline: false });
  await app.expectText("We can't reach the server");
  await app.captureState('team-server-error');
});

test('a team with the longest name at rank 900', async ({ app, page }) => {
  await writeTeams([
    buildTeamOfSize('Rift Valley Ramblers', 50, 12_345_600),
    ...buildRankedTeams(1_301),
  ]);
  await app.open();
  await app.signInAndConnect(await createCaptain(LONGEST_NAME));
  await app.openTab('Team');
  await app.expectText('900th');
  await app.captureState('team-rank-900');

  await openInvitation(page, 'team-1');
  await app.expectText("You're already in a team");
  await app.captureState('invitation-already-in-team');
});

test('an invited walker', async ({ app, page }) => {
  const invitingTeam = buildTeam(LONGEST_NAME, TEAMMATES);
  await writeTeams([...OTHER_TEAMS, invitingTeam]);
  await app.open();
  await openInvitation(page, 'rift-valley-ramblers');
  await app.expectText("You're invited to a team");
  await app.captureState('invitation-signed-out');

  await app.signIn(await createWalkerWithDays());
  await app.pressButton(/^Connect /);
  await app.expectText('This team is full');
  await app.captureState('invitation-full');
  await openInvitation(page, 'deleted-team');
  await app.expectText('This team no longer exists');
  await app.captureState('invitation-gone');
  await openInvitation(page, invitingTeam.id);
  await app.expectText('Not now');
  await app.captureState('invitation-valid');

  await app.pressButton('Join team');
  await app.pressButton('Team options');
  await app.pressButton('Leave team');
  await app.captureState('team-confirm-leave');
});
