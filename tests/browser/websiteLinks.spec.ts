import { expect } from '@playwright/test';
import { buildInvitationUrl, parseInvitationUrl } from '@twende/core';

import { test } from '../support/browser/previewApp';
import { openWebsite, shareLink, submitForm, WEBSITE_URL } from '../support/browser/website';
import { createAccount, createWalker } from '../support/emulators';

test('the app and the website show the same totals for a new walker', async ({ app, page }) => {
  const login = { email: 'wanjiru@example.org', password: 'walk-with-us' };
  await app.open();
  const website = await openWebsite(page, 'Register');
  await submitForm(website, 'Register', {
    'Your name': 'Wanjiru Kamau',
    'E-mail': ' Wanjiru@Example.org',
    Password: login.password,
  });
  await expect(website.getByRole('heading')).toHaveText('Karibu, Wanjiru Kamau!');

  await page.bringToFront();
  await app.addWalks({ steps: 16_000, meters: 12_345 });
  await app.submitSignIn(login);
  await app.pressButton(/^Connect /);
  await app.expectText(/^Last synced just now$/);
  await app.openTab('Fundraising');
  const fundraisingUrl = await shareLink(page, 'Share link');

  await website.bringToFront();
  await website.goto(fundraisingUrl);
  await submitForm(website, 'Pledge', { Amount: '$2.50', Limit: '1,000', 'Your name': '<script>' });
  await website.getByLabel('Fixed sum').check();
  await submitForm(website, 'Pledge', { Amount: '50', 'Your name': 'James O.' });
  await website
    .getByRole('listitem')
    .filter({ hasText: 'James O.' })
    .getByText('Mark paid')
    .click();
  await expect(website.getByRole('banner').getByRole('listitem')).toHaveText([
    '$50 raised',
    '$80.86 pledged',
    '12.3 km walked',
  ]);

  await page.bringToFront();
  await app.enterForeground();
  await expect(page.getByLabel('Fundraising progress')).toHaveAttribute(
    'aria-valuetext',
    '$50 raised, $80.86 pledged',
  );
  await app.expectText('$80.86 pledged at 12.3 km');
  await app.expectText('<script>');
});

test('Forgot password leads to a new password that signs in', async ({ app, page }) => {
  const { email } = await createAccount();
  await app.open();
  await app.pressButton('Sign in');

  const website = await openWebsite(page, 'Forgot password?');
  await submitForm(website, 'Send the link', { 'E-mail': email });
  await website.getByRole('link', { name: 'Choose a new password' }).click();
  await submitForm(website, 'Save password', { 'New password': 'a-new-password' });
  await website.close();
  await app.submitSignIn({ email, password: 'a-new-password' });

  await app.expectText('Connect your steps once');
});

test("View on website opens the walker's page", async ({ app, page }) => {
  await app.open();
  await app.signInAndConnect(await createAccount());
  await app.openTab('Fundraising');

  const website = await openWebsite(page, 'View on website');

  await expect(website.getByRole('heading', { level: 1 })).toHaveText('Amina Otieno');
});

test('Settings opens the privacy policy', async ({ app, page }) => {
  await app.open();
  await app.signIn(await createAccount());
  await app.pressButton('Settings');

  const website = await openWebsite(page, 'Privacy policy');

  await expect(website.getByRole('heading', { level: 1 })).toHaveText('Privacy policy');
});

test.describe('an invitation page', () => {
  let teamId: string;

  test.beforeEach(async ({ page }) => {
    const captain = await createWalker();
    ({ teamId } = await captain.callFunction('createTeam', { name: 'Morning Striders' }));
    await page.goto(buildInvitationUrl(WEBSITE_URL, teamId));
  });

  test("links to the team through the app's scheme", async ({ page }) => {
    const link = page.getByRole('link', { name: 'Open the app on this phone' });

    await expect(link).toHaveAttribute('href', `twende://teams/${teamId}/join`);
  });

  test('passes the invitation to the preview', async ({ page }) => {
    await page.getByRole('link', { name: 'Open the browser preview' }).click();

    await expect(
      page.frameLocator('iframe').getByRole('button', { name: 'Sign in' }),
    ).toBeVisible();
    expect(parseInvitationUrl(new URL(page.url()).searchParams.get('link'))).toBe(teamId);
  });
});
