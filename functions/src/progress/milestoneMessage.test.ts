import { buildEvent } from '../../../tests/support/builders';
import { buildMilestoneMessage } from './milestoneMessage';

const event = buildEvent();

test('names a single milestone', () => {
  expect(buildMilestoneMessage(event.milestones.slice(0, 1), event)).toEqual({
    title: 'You reached Limuru!',
    body: 'Well walked! Your postcard is ready to share.',
    data: { type: 'milestone', milestoneIds: 'limuru' },
  });
});

test('mentions the whole route when the milestones include the finish', () => {
  expect(buildMilestoneMessage(event.milestones.slice(2), event).body).toBe(
    'You walked all 156.6 km. Your postcards are ready to share.',
  );
});
