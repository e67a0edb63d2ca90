import { buildActivityDay, buildEvent } from '../../tests/support/builders';
import { listPassedMilestones } from './milestones';

function listReachedDates(activityByDate) {
  return listPassedMilestones(activityByDate, buildEvent()).map(({ milestone, reachedDate }) => [
    milestone.id,
    reachedDate,
  ]);
}

test('passes no milestone one metre before its mark', () => {
  expect(listReachedDates({ '2027-01-02': buildActivityDay({ distanceMeters: 33_699 }) })).toEqual(
    [],
  );
});

test('dates a milestone by the day whose distance reached its mark', () => {
  const activityByDate = {
    '2027-01-06': buildActivityDay({ distanceMeters: 40_000 }),
    '2027-01-04': buildActivityDay({ distanceMeters: 700 }),
    '2027-01-02': buildActivityDay({ distanceMeters: 33_000 }),
  };

  expect(listReachedDates(activityByDate)).toEqual([['limuru', '2027-01-04']]);
});

test('passes several milestones in one day, in route order', () => {
  const activityByDate = { '2027-01-02': buildActivityDay({ distanceMeters: 100_000 }) };

  expect(listReachedDates(activityByDate)).toEqual([
    ['limuru', '2027-01-02'],
    ['naivasha', '2027-01-02'],
  ]);
});

test('passes no milestone on a flagged day', () => {
  const day = buildActivityDay({ distanceMeters: 90_000, reviewStatus: 'flagged' });

  expect(listReachedDates({ '2027-01-02': day })).toEqual([]);
});
