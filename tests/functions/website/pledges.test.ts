import { deleteAccount } from '../../../functions/src/accounts/deletion.service';
import {
  deleteDocument,
  listDocuments,
  listRecordedPushes,
  mergeDocument,
  setEvent,
  writeDocument,
} from '../../support/emulators';
import { context, runWithRetries, uploadDistance } from '../support/server';
import {
  type ApiWalker,
  buildRefusal,
  callApi,
  createApiWalker,
  resetWithWalker,
} from './apiClient';

const PER_KM = { type: 'perKm', amountCents: 200 };
const PAID_PER_KM = { ...PER_KM, status: 'paid' };

let walker: ApiWalker;

function writeDeviceToken() {
  const device = { userId: walker.walkerId, token: 'token-1', platform: 'ios' };
  return writeDocument(`deviceTokens/${walker.walkerId}_phone`, device);
}

function putPledgeConcurrently() {
  return Promise.all(Array.from({ length: 5 }, () => walker.putPledge()));
}

async function expectTotals(raisedCents: number, pledgedCents: number) {
  expect((await walker.getPage()).body).toMatchObject({ raisedCents, pledgedCents });
}

beforeEach(async () => {
  walker = await resetWithWalker();
  await uploadDistance(walker.walkerId, 20_000);
});

describe('a new pledge', () => {
  beforeEach(writeDeviceToken);

  test('is created once when the request is repeated', async () => {
    const firstResponse = await walker.putPledge();
    const secondResponse = await walker.putPledge();

    expect(firstResponse.status).toBe(201);
    expect(secondResponse).toEqual({ status: 200, body: firstResponse.body });
  });

  test('sends one push when the request is repeated', async () => {
    await walker.putPledge();
    await walker.putPledge();

    expect(await listRecordedPushes()).toMatchObject([
      { body: 'Mary N. pledged $50.', data: { type: 'pledge' } },
    ]);
  });

  test('is created once by concurrent identical requests', async () => {
    const responses = await putPledgeConcurrently();

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 201]);
    expect(await listDocuments('pledges')).toHaveLength(1);
  });

  test('sends one push for concurrent identical requests', async () => {
    await putPledgeConcurrently();

    expect(await listRecordedPushes()).toHaveLength(1);
  });

  test("sends a push in the event's currency", async () => {
    await setEvent({ currency: 'GBP' });

    await walker.putPledge({ supporterName: '', type: 'perKm', amountCents: 50, capCents: 4_000 });

    expect(await listRecordedPushes()).toMatchObject([
      { body: 'Someone pledged £0.50 per km, up to £40.' },
    ]);
  });

  test('sends no push when it is already cancelled', async () => {
    await walker.putPledge({ status: 'cancelled' });

    expect(await listRecordedPushes()).toEqual([]);
  });

  test('is refused before the event has a currency', async () => {
    await deleteDocument('routes/current');

    expect(await walker.putPledge()).toEqual(buildRefusal(409, 'eventMissing'));
  });

  test("cannot reuse the id of another walker's pledge", async () => {
    await (await createApiWalker()).putPledge();

    expect(await walker.putPledge()).toEqual(buildRefusal(400, 'invalidRequest', 'walkerId:'));
  });
});

describe('totals', () => {
  test('$50 paid and $2 per km capped at $100 make $150 at 80 km', async () => {
    await uploadDistance(walker.walkerId, 80_000);

    await walker.putPledge({ status: 'paid' }, 'fixed');
    await walker.putPledge({ ...PER_KM, capCents: 10_000 }, 'capped');

    await expectTotals(5_000, 15_000);
  });

  test('each pledge is rounded once, from unrounded metres, in any currency', async () => {
    await setEvent({ currency: 'KES' });
    await uploadDistance(walker.walkerId, 12_345);

    await walker.putPledge({ type: 'perKm', amountCents: 100 }, 'first');
    await walker.putPledge({ type: 'perKm', amountCents: 100 }, 'second');

    expect((await walker.getPage()).body).toMatchObject({
      currency: 'KES',
      totalKm: 12.3,
      pledgedCents: 2_470,
    });
  });

  test('a cancelled pledge counts nowhere, even after a payment', async () => {
    await walker.putPledge({ status: 'paid' });

    await walker.putPledge({ status: 'cancelled' });

    expect((await walker.getPage()).body).toMatchObject({
      raisedCents: 0,
      pledgedCents: 0,
      pledges: [],
    });
  });

  test('a malformed document does not hide the other pledges', async () => {
    await writeDocument('pledges/malformed', { walkerId: walker.walkerId, amountCents: 'ten' });

    await walker.putPledge();

    await expectTotals(0, 5_000);
  });

  test('a promised pledge is read at the current distance', async () => {
    await walker.putPledge(PER_KM);

    await uploadDistance(walker.walkerId, 30_000);

    expect((await callApi('GET', '/pledges/pledge-1')).body.valueCents).toBe(6_000);
  });

  test('correcting a paid fixed pledge corrects the amount raised', async () => {
    await walker.putPledge({ status: 'paid' });

    await walker.putPledge({ status: 'paid', amountCents: 6_000 });

    await expectTotals(6_000, 6_000);
  });

  test('a late retry with an earlier fixed amount does not change the amount raised', async () => {
    await walker.putPledge({ amountCents: 5_000 });
    await walker.putPledge({ amountCents: 6_000, status: 'paid' });

    await walker.putPledge({ amountCents: 5_000 });

    await expectTotals(6_000, 6_000);
  });

  test('a payment keeps the finalAmountCents that was set at checkout', async () => {
    await walker.putPledge({ ...PER_KM, finalAmountCents: 4_000 });
    await uploadDistance(walker.walkerId, 30_000);

    await walker.putPledge(PAID_PER_KM);

    await expectTotals(4_000, 4_000);
  });
});

describe('$2 per km, paid at 20 km, once the walker is at 30 km', () => {
  beforeEach(async () => {
    await walker.putPledge(PER_KM);
    await walker.putPledge(PAID_PER_KM);
    await uploadDistance(walker.walkerId, 30_000);
  });

  test.each([
    ['the payment request is repeated', PAID_PER_KM],
    ['the request that created it is repeated', PER_KM],
    ['the supporter is renamed', { ...PAID_PER_KM, supporterName: 'Mary Njeri' }],
  ])('stays $40 when %s', async (_description, fields) => {
    expect((await walker.putPledge(fields)).status).toBe(200);

    await expectTotals(4_000, 4_000);
  });

  test('takes the amount that the website charged', async () => {
    await walker.putPledge({ ...PAID_PER_KM, finalAmountCents: 4_500 });

    await expectTotals(4_500, 4_500);
  });

  test('needs finalAmountCents for a change of rate', async () => {
    const response = await walker.putPledge({ ...PAID_PER_KM, amountCents: 300 });

    expect(response).toEqual(buildRefusal(400, 'invalidRequest', 'finalAmountCents:'));
  });

  test('stays $40 when a cancellation is reversed', async () => {
    await walker.putPledge({ ...PER_KM, status: 'cancelled' });

    await walker.putPledge(PAID_PER_KM);

    await expectTotals(4_000, 4_000);
  });

  test('grows again when it returns to promised', async () => {
    await walker.putPledge({ ...PER_KM, status: 'promised' });

    await expectTotals(0, 6_000);
  });
});

describe("a deleted walker's pledge", () => {
  beforeEach(async () => {
    await walker.putPledge(PER_KM);
    await deleteAccount(context, walker.walkerId);
  });

  test('is paid at its value at the deletion', async () => {
    expect((await walker.putPledge(PAID_PER_KM)).body).toMatchObject({
      status: 'paid',
      valueCents: 4_000,
    });
  });

  test('takes the amount that the website charged', async () => {
    const { body } = await walker.putPledge({ ...PAID_PER_KM, finalAmountCents: 4_500 });

    expect(body.valueCents).toBe(4_500);
  });

  test('keeps its value through a cancellation', async () => {
    await walker.putPledge({ ...PER_KM, status: 'cancelled' });
    await walker.putPledge({ ...PER_KM, status: 'promised' });

    expect((await callApi('GET', '/pledges/pledge-1')).body.valueCents).toBe(4_000);
  });

  test('stays anonymous when the website sends the names again', async () => {
    await walker.putPledge(PAID_PER_KM);

    expect(await listDocuments('pledges')).toMatchObject([
      { status: 'paid', walkerId: null, supporterName: '' },
    ]);
  });

  test('cannot be claimed for another walker', async () => {
    const response = await (await createApiWalker()).putPledge();

    expect(response).toEqual(buildRefusal(400, 'invalidRequest', 'walkerId:'));
  });
});

describe('during a deletion', () => {
  test('a new pledge is refused', async () => {
    await mergeDocument(`users/${walker.walkerId}`, { deletedAt: new Date() });

    expect(await walker.putPledge()).toEqual(buildRefusal(404, 'walkerNotFound'));
  });

  test('every accepted concurrent pledge is anonymized', async () => {
    await walker.putPledge();

    const [, ...responses] = await Promise.all([
      runWithRetries(() => deleteAccount(context, walker.walkerId)),
      ...[1, 2, 3, 4, 5, 6].map((index) => walker.putPledge({ status: 'paid' }, `pledge-${index}`)),
    ]);

    const acceptedCount = responses.filter(({ status }) => status !== 404).length;
    expect(await listDocuments('pledges')).toMatchObject(
      Array(acceptedCount).fill({ walkerId: null, supporterName: '', finalAmountCents: 5_000 }),
    );
  });
});
