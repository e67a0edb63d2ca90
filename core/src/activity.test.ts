import { buildActivityDay, buildEvent } from '../../tests/support/builders';
import { applyReadings, summarizeActivity, shouldUploadReading } from './activity';

describe('shouldUploadReading', () => {
  const stored = { steps: 12_000, distanceMeters: 9_100, installationId: 'first' };

  test('uploads a day that the server lacks', () => {
    expect(shouldUploadReading(stored, undefined)).toBe(true);
  });

  test.each([
    ['fewer steps from the same installation', { steps: 500 }],
    ['less distance from the same installation', { distanceMeters: 9_000 }],
    ['more steps from another installation', { installationId: 'second', steps: 12_001 }],
    [
      'more distance from another installation',
      { installationId: 'second', distanceMeters: 9_101 },
    ],
  ])('uploads %s', (_description, changes) => {
    expect(shouldUploadReading({ ...stored, ...changes }, stored)).toBe(true);
  });

  test.each([
    ['unchanged values', {}],
    ['equal values from another installation', { installationId: 'second' }],
    ['fewer steps from another installation', { installationId: 'second', steps: 500 }],
  ])('does not upload %s', (_description, changes) => {
    expect(shouldUploadReading({ ...stored, ...changes }, stored)).toBe(false);
  });
});

describe('applyReadings', () => {
  function applyReading(storedFields, readingFields) {
    const stored = { '2027-01-05': buildActivityDay(storedFields) };
    return applyReadings(stored, { '2027-01-05': buildActivityDay(readingFields) })['2027-01-05'];
  }

  test.each([
    [{ steps: 100_000, distanceMeters: 100_000 }, 'none'],
    [{ steps: 100_001 }, 'flagged'],
    [{ distanceMeters: 100_001 }, 'flagged'],
  ])('gives %j the review status %s', (reading, expectedStatus) => {
    expect(applyReading({}, reading).reviewStatus).toBe(expectedStatus);
  });

  test.each([
    ['cleared', 120_000, 'cleared'],
    ['cleared', 110_000, 'cleared'],
    ['cleared', 120_001, 'flagged'],
    ['rejected', 120_000, 'rejected'],
    ['rejected', 120_001, 'rejected'],
    ['rejected', 9_000, 'none'],
    ['flagged', 9_000, 'none'],
  ])('a %s day of 120,000 steps uploaded with %i becomes %s', (reviewStatus, steps, expected) => {
    expect(applyReading({ steps: 120_000, reviewStatus }, { steps }).reviewStatus).toBe(expected);
  });

  test('ignores a lower reading from another installation', () => {
    const day = applyReading({ steps: 12_000 }, { steps: 500, installationId: 'second' });

    expect(day.steps).toBe(12_000);
  });
});

describe('summarizeActivity', () => {
  const event = buildEvent({ startDate: '2027-01-01', endDate: '2027-01-31' });

  test.each([
    ['2026-12-31', 0],
    ['2027-01-01', 1_000],
    ['2027-01-31', 1_000],
    ['2027-02-01', 0],
  ])('counts 1,000 m on %s as %i m', (date, expectedMeters) => {
    const activityByDate = { [date]: buildActivityDay({ distanceMeters: 1_000 }) };

    expect(summarizeActivity(activityByDate, event).totalMeters).toBe(expectedMeters);
  });

  test.each([
    ['none', { totalMeters: 1_000, flaggedDayCount: 0 }],
    ['cleared', { totalMeters: 1_000, flaggedDayCount: 0 }],
    ['flagged', { totalMeters: 0, flaggedDayCount: 1 }],
    ['rejected', { totalMeters: 0, flaggedDayCount: 0 }],
  ])('counts a day with review status %s as %j', (reviewStatus, expected) => {
    const day = buildActivityDay({ distanceMeters: 1_000, reviewStatus });

    expect(summarizeActivity({ '2027-01-05': day }, event)).toMatchObject(expected);
  });
});
