import type { ReactNode } from 'react';

import type { FakeDevice } from '../../fakes/fakeDevice';

const PAST_WEEK_STEPS = [10_761, 6_037, 8_399, 4_068, 10_367, 6_824, 9_210];
const METERS_PER_STEP = 0.76;

const WALKS_BY_LABEL = {
  'Add 2,600 steps today': [{ steps: 2_600, meters: 2_000 }],
  'Add 12,000 steps today': [{ steps: 12_000, meters: 9_100 }],
  'Add steps over the past 7 days': PAST_WEEK_STEPS.map((steps, index) => ({
    steps,
    meters: steps * METERS_PER_STEP,
    daysAgo: index + 1,
  })),
  'Add 104,210 steps yesterday': [{ steps: 104_210, daysAgo: 1 }],
};

export function StepButtons({ device }: { device: FakeDevice }): ReactNode {
  return Object.entries(WALKS_BY_LABEL).map(([label, walks]) => (
    <button
      key={label}
      onClick={() => {
        walks.forEach((walk) => device.addWalk(walk));
        device.enterForeground();
      }}
    >
      {label}
    </button>
  ));
}
