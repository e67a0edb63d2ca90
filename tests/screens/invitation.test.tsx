import { screen } from '@testing-library/react-native';
import { buildInvitationUrl } from '@twende/core';

import { AppError } from '../../src/shared/errors';
import { createMemoryPhone } from '../support/app/memoryPhone';
import { CREDENTIALS } from '../support/app/memoryServer';
import { launchApp, launchHome, pressButton, submitSignIn } from '../support/app/renderApp';
import { findRow, launchTeamTab } from '../support/app/teamTab';
import { buildTeam, buildTeamOfSize } from '../support/teams';

const INVITATION_URL = 'twende://teams/tea-trekkers/join';

function createPhone({ memberCount = 7, hasOwnTeam = false } = {}) {
  const { phone, server } = createMemoryPhone();
  phone.addWalk({ steps: 12_000, meters: 9_100 });
  server.teams = [buildTeamOfSize('Tea Trekkers', memberCount)];
  if (hasOwnTeam) {
    server.teams.push(buildTeam('Morning Striders', [{ userId: server.profile.id }]));
    server.profile = { ...server.profile, teamId: 'morning-striders' };
  }
  return { phone, server };
}

async function openInvitation({ url = INVITATION_URL, ...options } = {}) {
  const { phone, server } = createPhone(options);
  await launchHome(phone);
  phone.openLink(url);
  await screen.findByText('Team invitation');
  return { phone, server };
}

async function signInAndConnect() {
  await pressButton('Sign in');
  await submitSignIn(CREDENTIALS);
  await pressButton(/^Connect /);
}

test("one tap shares the team's link", async () => {
  const { phone } = createPhone({ hasOwnTeam: true });
  await launchTeamTab(phone);

  await pressButton('Invite people');

  const url = buildInvitationUrl(phone.services.settings.websiteUrl, 'morning-striders');
  expect(phone.getState().sharedMessages).toEqual([expect.stringContaining(url)]);
});

test('confirming an invitation joins the team and opens its tab', async () => {
  await openInvitation();

  await pressButton('Join team');

  expect(await findRow('Your team · 8 members')).toHaveTextContent(/Tea Trekkers/);
});

test('an invitation to a full team leads to the search', async () => {
  await openInvitation({ memberCount: 50 });
  await screen.findByText('This team is full');

  await pressButton('Find another team');

  expect(await screen.findByLabelText('Search by team name')).toBeOnTheScreen();
});

test('says so when the last place is taken before the user confirms', async () => {
  const { server } = await openInvitation({ memberCount: 49 });
  await screen.findByText('Join team');
  server.teams = [buildTeamOfSize('Tea Trekkers', 50)];
  server.handleRequest = (name, respond) =>
    name === 'joinTeam' ? Promise.reject(new AppError('teamFull')) : respond();

  await pressButton('Join team');

  expect(await screen.findByText('A team can have up to 50 members.')).toBeOnTheScreen();
});

test('a member of another team is told to leave it first', async () => {
  await openInvitation({ hasOwnTeam: true });

  expect(await screen.findByText(/first leave Morning Striders/)).toBeOnTheScreen();
});

test('"Go to my team" leaves the invitation for the Team tab', async () => {
  await openInvitation({ hasOwnTeam: true });

  await pressButton('Go to my team');

  expect(await screen.findByRole('button', { name: 'Leaderboard' })).toBeSelected();
});

test('a member who opens their own link is told that they are in the team', async () => {
  await openInvitation({ hasOwnTeam: true, url: 'twende://teams/morning-striders/join' });

  expect(await screen.findByText("You're in this team")).toBeOnTheScreen();
});

test('an invitation opened offline loads after reconnecting', async () => {
  const { phone } = createPhone();
  await launchHome(phone);
  phone.setState({ isOffline: true });
  phone.openLink(INVITATION_URL);
  await screen.findByText("You're offline");

  phone.setState({ isOffline: false });

  expect(await screen.findByRole('button', { name: 'Join team' })).toBeOnTheScreen();
});

test('a link that launches the app opens the confirmation', async () => {
  const { phone } = createPhone();
  await phone.signInAndConnect();
  phone.openLink(INVITATION_URL);

  await launchApp(phone);

  expect(await screen.findByRole('heading', { name: 'Tea Trekkers' })).toBeOnTheScreen();
});

test('Welcome tells a signed-out user about the invitation', async () => {
  const { phone } = createPhone();
  await launchApp(phone);

  phone.openLink(INVITATION_URL);

  expect(await screen.findByText("You're invited to a team")).toBeOnTheScreen();
});

test('an invitation survives signing in and connecting steps', async () => {
  const { phone } = createPhone();
  phone.openLink(INVITATION_URL);
  await launchApp(phone);

  await signInAndConnect();

  expect(await screen.findByRole('heading', { name: 'Tea Trekkers' })).toBeOnTheScreen();
});

test('an invitation survives the end of the process during registration', async () => {
  const { phone } = createPhone();
  phone.openLink(INVITATION_URL);
  await launchApp(phone);
  await pressButton(/^Register/);

  await launchApp(phone);
  await signInAndConnect();

  expect(await screen.findByRole('heading', { name: 'Tea Trekkers' })).toBeOnTheScreen();
});

test('a declined invitation does not return after a restart', async () => {
  const { phone } = await openInvitation();
  await pressButton('Not now');

  await launchApp(phone);
  await screen.findByText('Last synced just now');

  expect(screen.queryByText('Team invitation')).toBeNull();
});
