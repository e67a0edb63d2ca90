import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from './renderApp';
import type { TestPhone } from './testPhone';

const TITLE_PATTERN = /^(You reached [A-Z].*|\d milestones reached|You finished the walk)!$/;

export const WALK_PAST_LIMURU = { steps: 45_000, meters: 35_000 };

export function findCelebrationTitle() {
  return screen.findByRole('heading', { name: TITLE_PATTERN });
}

export function queryCelebrationTitle() {
  return screen.queryByRole('heading', { name: TITLE_PATTERN, includeHiddenElements: true });
}

export function listPostcardOptions() {
  return screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
}

export async function dismissCelebration() {
  await pressButton('Keep walking');
  await waitFor(() => expect(queryCelebrationTitle()).toBeNull());
}

/** Syncs twice, since the first sync can start the check that precedes a celebration. */
export async function syncAndRender(phone: TestPhone) {
  await act(phone.runSync);
  await act(phone.runSync);
}

export async function walkAndSync(
  phone: TestPhone,
  ...walks: Parameters<TestPhone['addWalk']>[0][]
) {
  walks.forEach((walk) => phone.addWalk(walk));
  await syncAndRender(phone);
}
