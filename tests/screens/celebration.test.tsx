import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  findCelebrationTitle,
  listPostcardOptions,
  WALK_PAST_LIMURU,
  walkAndSync,
} from '../support/app/celebration';
import { createMemoryPhone } from '../support/app/memoryPhone';
import { launchHome, pressButton } from '../support/app/renderApp';
import { buildPledge } from '../support/builders';

const WALK_PAST_NAIVASHA = { steps: 95_000, meters: 90_000, daysAgo: 1 };
const HIDDEN = { includeHiddenElements: true };

async function openCelebration(
  walks = [WALK_PAST_LIMURU],
  { pledges = [], time = undefined } = {},
) {
  const { phone, server } = createMemoryPhone({ time });
  server.pledges = pledges;
  await launchHome(phone);
  await walkAndSync(phone, ...walks);
  await findCelebrationTitle();
  return phone;
}

function getSharedImageText(text: string | RegExp) {
  return within(screen.getByTestId('postcard-share-image', HIDDEN)).getByText(text, HIDDEN);
}

const reducedMotionSpy = jest.spyOn(
  jest.requireMock('react-native-reanimated'),
  'useReducedMotion',
);
beforeEach(() => reducedMotionSpy.mockReturnValue(false));

test('names the next milestone and its distance', async () => {
  await openCelebration();

  expect(screen.getByText('Next: Naivasha, 51.2 km')).toBeOnTheScreen();
});

test('shows the amount pledged at the new distance', async () => {
  const pledges = [buildPledge({ type: 'perKm', amountCents: 200 })];
  await openCelebration([WALK_PAST_NAIVASHA], { pledges });

  expect(
    screen.getByText('More than halfway to Lake Nakuru. Your supporters have pledged $180 so far.'),
  ).toBeOnTheScreen();
});

test('adds a milestone that is reached while it is open', async () => {
  const phone = await openCelebration();

  await walkAndSync(phone, WALK_PAST_NAIVASHA);

  expect(listPostcardOptions()).toEqual(['Limuru', 'Naivasha']);
});

test('plays one haptic, however many milestones it lists', async () => {
  const phone = await openCelebration();

  await walkAndSync(phone, WALK_PAST_NAIVASHA);

  expect(phone.getState().hapticCount).toBe(1);
});

test('celebrates the finish with the number of days that the walk took', async () => {
  await openCelebration([WALK_PAST_NAIVASHA, { steps: 90_000, meters: 70_000 }]);

  expect(await findCelebrationTitle()).toHaveTextContent('You finished the walk!');
  expect(screen.getByLabelText('15 days')).toBeOnTheScreen();
});

test('offers Done instead of Keep walking after the event', async () => {
  await openCelebration([{ ...WALK_PAST_LIMURU, daysAgo: 2 }], { time: '2027-02-12T12:00:00' });

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

// Reanimated's mock draws only an animation's first frame.
test('fades the postcard in', async () => {
  await openCelebration();

  expect(screen.getByRole('img', { name: /^Postcard from Limuru/ })).not.toBeVisible();
});

test('shows the postcard from the first frame when motion is reduced', async () => {
  reducedMotionSpy.mockReturnValue(true);
  await openCelebration();

  expect(screen.getByRole('img', { name: /^Postcard from Limuru/ })).toBeVisible();
});

describe('Share', () => {
  test('sends one image on a double tap', async () => {
    const phone = await openCelebration();
    const button = screen.getByRole('button', { name: 'Share' });

    fireEvent.press(button);
    fireEvent.press(button);

    expect(phone.getState().sharedImageCount).toBe(1);
  });

  test("prints the walker's link on the image", async () => {
    await openCelebration();

    expect(getSharedImageText(/\/amina-otieno$/)).toBeOnTheScreen();
  });

  test('uses the selected postcard', async () => {
    await openCelebration([WALK_PAST_NAIVASHA]);

    fireEvent.press(screen.getByRole('radio', { name: 'Limuru' }));

    expect(getSharedImageText('I walked 33.7 km to Limuru')).toBeOnTheScreen();
  });

  test('offers the link as a message after the image', async () => {
    const phone = await openCelebration();

    await pressButton('Share');
    await pressButton('Send your link too');

    expect(phone.getState().sharedMessages).toEqual([
      expect.stringMatching(/reached Limuru.* https?:\S+\/amina-otieno$/),
    ]);
  });

  test('is refused while offline', async () => {
    const phone = await openCelebration();
    phone.setState({ isOffline: true });

    await pressButton('Share');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(phone.getState().sharedImageCount).toBe(0);
  });
});
