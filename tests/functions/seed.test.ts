import { seedEmulators } from '../../dev/seed/seedEmulators';
import { getSampleId } from '../../dev/seed/seedWalker';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { signInClient } from '../support/emulators';
import { expectTeamsToMatchRecount } from './support/assertions';
import { context } from './support/server';

beforeAll(() => seedEmulators(context));

test('the sample teams match a recount', async () => {
  await expectTeamsToMatchRecount();
});

test.each(Object.values(TEST_LOGINS))('$email can sign in', async (login) => {
  const client = await signInClient({ ...login, userId: getSampleId(login.displayName) });

  expect(await client.callFunction('ensureProfile')).toMatchObject({
    displayName: login.displayName,
  });
});
