// The emulator answers any query, whereas Firestore refuses one that no index serves.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const SOURCE_DIRECTORIES = ['src', 'functions/src'].map((name) =>
  path.join(__dirname, '../..', name),
);
const QUERIED_FIELD_PATTERN = /\b(?:where|orderBy)\(\s*'([^']+)'/g;

/** The index that each query needs: equality and array filters first, then the ordering. */
const REQUIRED_INDEXES: [string, Record<string, 'ASCENDING' | 'DESCENDING' | 'CONTAINS'>][] = [
  ['dailyActivity', { userId: 'ASCENDING' }],
  ['deviceTokens', { userId: 'ASCENDING' }],
  ['deviceTokens', { token: 'ASCENDING' }],
  ['milestonesReached', { userId: 'ASCENDING' }],
  ['pledges', { walkerId: 'ASCENDING' }],
  ['progress', { flaggedDayCount: 'ASCENDING' }],
  ['teamStandings', { combinedMeters: 'ASCENDING' }],
  ['teamStandings', { combinedMeters: 'DESCENDING' }],
  ['teamStandings', { searchPrefixes: 'CONTAINS', combinedMeters: 'DESCENDING' }],
  ['users', { deletedAt: 'ASCENDING' }],
  ['users', { email: 'ASCENDING' }],
  ['users', { id: 'ASCENDING' }],
];

/** An index on a time or a date limits its whole collection to about 500 writes a second. */
const SEQUENTIAL_FIELDS = [
  ['dailyActivity', 'date'],
  ['dailyActivity', 'updatedAt'],
  ['deviceTokens', 'updatedAt'],
  ['milestonesReached', 'reachedAt'],
  ['milestonesReached', 'reachedDate'],
  ['pledges', 'createdAt'],
  ['teams', 'createdAt'],
  ['users', 'createdAt'],
];

function hasIndex(collectionId: string, modesByField: Record<string, string>) {
  const entries = Object.entries(modesByField);
  // Firestore indexes every single field, unless an override exempts it or its parent map.
  if (entries.length === 1) {
    const [topLevelField] = entries[0][0].split('.');
    return !fieldOverrides.some(
      ({ collectionGroup, fieldPath }) =>
        collectionGroup === collectionId && fieldPath === topLevelField,
    );
  }
  return indexes.some(({ collectionGroup, fields }) => {
    const indexEntries = fields.map((field) => [field.fieldPath, field.order ?? field.arrayConfig]);
    return (
      collectionGroup === collectionId && JSON.stringify(indexEntries) === JSON.stringify(entries)
    );
  });
}

function listQueriedFields(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .flatMap((fileName) => [
      ...readFileSync(path.join(directory, fileName), 'utf8').matchAll(QUERIED_FIELD_PATTERN),
    ])
    .map((match) => match[1]);
}

test.each(REQUIRED_INDEXES)('%s has an index on %j', (collectionId, modesByField) => {
  expect(hasIndex(collectionId, modesByField)).toBe(true);
});

test.each(SEQUENTIAL_FIELDS)('%s has no index on %s', (collectionId, field) => {
  expect(hasIndex(collectionId, { [field]: 'ASCENDING' })).toBe(false);
});

test('REQUIRED_INDEXES lists every field that the source filters or orders by', () => {
  const listedFields = REQUIRED_INDEXES.flatMap(([, modesByField]) => Object.keys(modesByField));

  const queriedFields = SOURCE_DIRECTORIES.flatMap(listQueriedFields);

  expect(queriedFields.filter((field) => !listedFields.includes(field))).toEqual([]);
});
