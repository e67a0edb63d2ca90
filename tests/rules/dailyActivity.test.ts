import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';

import {
  NON_OWNERS,
  omitField,
  OTHER_USER_ID,
  OWNER_ID,
  ownerFirestore,
  PATHS,
  resetDocuments,
} from './fixtures';

const MS_PER_HOUR = 3_600_000;
const VALID_DAY = {
  userId: OWNER_ID,
  date: '2024-05-01',
  steps: 12_000,
  distanceMeters: 9_100,
  source: 'device',
  installationId: 'installation-1',
  updatedAt: serverTimestamp(),
};

function writeDayWithDate(date: string) {
  return setDoc(doc(ownerFirestore, `dailyActivity/${OWNER_ID}_${date}`), { ...VALID_DAY, date });
}

function getUtcDate(hoursFromNow: number) {
  return new Date(Date.now() + hoursFromNow * MS_PER_HOUR).toISOString().slice(0, 10);
}

beforeEach(resetDocuments);

test('the owner can overwrite a day', async () => {
  await assertSucceeds(setDoc(doc(ownerFirestore, PATHS.day), VALID_DAY));
});

test.each(NON_OWNERS)('$role cannot write a day', async ({ getFirestore }) => {
  await assertFails(setDoc(doc(await getFirestore(), PATHS.day), VALID_DAY));
});

test('the owner cannot delete a day', async () => {
  await assertFails(deleteDoc(doc(ownerFirestore, PATHS.day)));
});

test("denies the owner's data under another user's document id", async () => {
  const path = `dailyActivity/${OTHER_USER_ID}_${VALID_DAY.date}`;

  await assertFails(setDoc(doc(ownerFirestore, path), VALID_DAY));
});

test.each(Object.keys(VALID_DAY))('denies a day without %s', async (fieldName) => {
  await assertFails(setDoc(doc(ownerFirestore, PATHS.day), omitField(VALID_DAY, fieldName)));
});

test.each([
  { reviewStatus: 'cleared' },
  { userId: OTHER_USER_ID },
  { date: '2024-05-02' },
  { date: 20240501 },
  { steps: -1 },
  { steps: 1.5 },
  { steps: '12000' },
  { distanceMeters: -1 },
  { distanceMeters: null },
  { source: 'manual' },
  { installationId: '' },
  { installationId: 'x'.repeat(65) },
  { installationId: 1 },
  { updatedAt: new Date(0) },
])('denies a day with %j', async (fields) => {
  await assertFails(setDoc(doc(ownerFirestore, PATHS.day), { ...VALID_DAY, ...fields }));
});

test('allows a leap day', async () => {
  await assertSucceeds(writeDayWithDate('2024-02-29'));
});

test.each(['2023-02-29', '2024-04-31', '2024-13-01', '2024-05-00', '2024-5-1', '2024-05-01x'])(
  'denies the invalid date %s',
  async (date) => {
    await assertFails(writeDayWithDate(date));
  },
);

test("allows today's date at UTC+14", async () => {
  await assertSucceeds(writeDayWithDate(getUtcDate(14)));
});

test('denies a date that has begun in no time zone', async () => {
  await assertFails(writeDayWithDate(getUtcDate(39)));
});
