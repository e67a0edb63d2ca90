import { clusterTeammates } from './teammateClusters';

const OVERVIEW_ZOOM = 8;

function listClusterSizes(totals: number[]) {
  const teammates = totals.map((totalMeters, index) => ({
    userId: `walker-${index}`,
    displayName: 'Brian Mwangi',
    totalMeters,
  }));
  return clusterTeammates(teammates, OVERVIEW_ZOOM).map(({ members }) => members.length);
}

test('gives distant teammates a marker each', () => {
  expect(listClusterSizes([90_000, 40_000, 0])).toEqual([1, 1, 1]);
});

test('merges 49 teammates at one position', () => {
  expect(listClusterSizes(Array(49).fill(0))).toEqual([49]);
});

test('merges finishers at the gate, whatever their totals', () => {
  expect(listClusterSizes([400_000, 160_000])).toEqual([2]);
});

test('does not chain closely spaced teammates into one marker', () => {
  expect(listClusterSizes([70_000, 60_000, 50_000, 40_000])).toEqual([2, 2]);
});
