import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import { parseInvitationUrl } from '@twende/core';
import { parse } from 'csv-parse/sync';

import { EMULATOR_PROJECT_ID } from '../../dev/emulators/addresses';
import { test } from '../support/browser/previewApp';
import { openWebsite, shareLink, submitForm } from '../support/browser/website';
import { createWalker, getRelativeDate, listDocuments, resetEmulators } from '../support/emulators';
import { spawnAdmin } from '../support/spawnAdmin';

const DAY_MS = 24 * 60 * 60 * 1000;
// The rules refuse future dates, so the event lies in the past and the phone's clock is set back.
const START_DAY_OFFSET = -30;
const LOGIN = { email: 'wanjiru@example.org', password: 'walk-with-us' };

function getEventDate(dayIndex: number) {
  return getRelativeDate(START_DAY_OFFSET + dayIndex);
}

async function runAdmin(...args: string[]) {
  const result = await spawnAdmin(['--project', EMULATOR_PROJECT_ID, ...args]);
  expect(result).toMatchObject({ exitCode: 0 });
}

test('a new walker takes part in a whole event', async ({ app, page, context }, testInfo) => {
  function setEventDay(dayIndex: number) {
    return app.setDeviceState({ clockOffsetMs: (START_DAY_OFFSET + dayIndex) * DAY_MS });
  }

  async function walkTenDaysUntil(dayIndex: number) {
    await setEventDay(dayIndex);
    await app.addWalks(
      ...Array.from({ length: 10 }, (_, daysAgo) => ({ steps: 10_500, meters: 8_000, daysAgo })),
    );
    await page.reload();
  }

  await test.step('the organiser sets up the event', async () => {
    await resetEmulators();
    await runAdmin(
      'event',
      'set',
      `--start=${getEventDate(0)}`,
      `--end=${getEventDate(24)}`,
      '--currency=USD',
      '--goal=300',
    );
  });

  await test.step('the walker registers and connects before the start', async () => {
    await app.open();
    await setEventDay(-3);
    await app.addWalks({ steps: 9_000 });
    const website = await openWebsite(page, 'Register');
    await submitForm(website, 'Register', {
      'Your name': 'Wanjiru Kamau',
      'E-mail': LOGIN.email,
      Password: LOGIN.password,
    });
    await website.close();
    await app.submitSignIn(LOGIN);
    await app.pressButton('Connect Apple Health');
    await app.expectText('Starts in 3 days');
  });

  await test.step('ten days away from the app all count', async () => {
    await walkTenDaysUntil(9);
    await app.expectText('You reached Limuru!');
    await app.pressButton('Keep walking');
    await expect(page.getByLabel('80.0 of 156.6 km')).toBeVisible();
  });

  await test.step('a friend joins their new team', async () => {
    await app.openTab('Team');
    await app.pressButton('Create a team');
    await page.getByLabel('Team name').fill('Flamingo Feet');
    await app.pressButton('Create team');
    await app.expectText('together');
    const teamId = parseInvitationUrl(await shareLink(page, 'Invite people'));
    const friend = await createWalker();
    await friend.uploadDays({ [getEventDate(2)]: { distanceMeters: 7_500 } });
    await friend.callFunction('joinTeam', { teamId });
    await app.enterForeground();
    await expect(page.getByLabel('87.5 km together')).toBeVisible();
  });

  await test.step('a supporter pledges through the shared link', async () => {
    await app.openTab('Fundraising');
    const fundraisingUrl = await shareLink(page, 'Share link');
    const website = await context.newPage();
    await website.goto(fundraisingUrl);
    await submitForm(website, 'Pledge', { Amount: '1.25', 'Your name': 'Zoë L.' });
    await website.close();
    await app.enterForeground();
    await app.expectText('$100 pledged at 80.0 km');
  });

  await test.step('they finish', async () => {
    await walkTenDaysUntil(19);
    await app.expectText('You finished the walk!');
    await app.pressButton('Keep walking');
  });

  await test.step('the event ends, and later steps do not count', async () => {
    await setEventDay(26);
    await app.addWalks({ steps: 9_000 });
    await page.reload();
    await app.expectText('Your 160.0 km help to keep students in school');
  });

  await test.step('the organiser exports what is owed', async () => {
    const filePath = testInfo.outputPath('pledges.csv');
    await runAdmin('pledges', 'export', filePath);
    const rows = parse(readFileSync(filePath), { bom: true, columns: true });
    expect(rows).toMatchObject([{ Supporter: 'Zoë L.', Owed: '200' }]);
  });

  await test.step('the walker deletes their account', async () => {
    await app.pressButton('Settings');
    await app.pressButton('Delete account');
    await page.getByLabel('Type DELETE to confirm').fill('DELETE');
    await app.pressButton('Delete my account');
    await app.expectText('Your account has been deleted');
    expect(await listDocuments('teamStandings')).toMatchObject([
      { memberCount: 1, combinedMeters: 7_500 },
    ]);
  });
});
