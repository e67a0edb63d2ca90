import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { FakeDevice } from '../../fakes/fakeDevice';
import { listPushesForToken, type RecordedPush } from './recordedPush.repository';

const POLL_INTERVAL_MS = 1_500;

/** Polls the messages sent to `token`, and delivers each new one to the app as a gateway would. */
function useDeliveredPushes(device: FakeDevice, token: string): RecordedPush[] {
  const [pushes, setPushes] = useState<RecordedPush[]>([]);

  useEffect(() => {
    const deliveredIds = new Set<string>();

    function deliverPushes(recordedPushes: RecordedPush[]): void {
      for (const { id, data } of recordedPushes) {
        if (!deliveredIds.has(id)) device.emitPush({ data, wasTapped: false });
        deliveredIds.add(id);
      }
      setPushes(recordedPushes);
    }

    const timer = setInterval(() => {
      listPushesForToken(token).then(deliverPushes, console.info);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [device, token]);

  return pushes;
}

function PushButtons({ device, token }: { device: FakeDevice; token: string }): ReactNode {
  const pushes = useDeliveredPushes(device, token);
  if (pushes.length === 0) return <p>None yet. Reach a milestone, or pledge on the website.</p>;

  return pushes.map(({ id, title, body, data }) => (
    <button
      key={id}
      className="notification"
      onClick={() => device.emitPush({ data, wasTapped: true })}
    >
      <strong>{title}</strong> {body}
    </button>
  ));
}

/** The simulated phone's notification tray. */
export function NotificationList({ device }: { device: FakeDevice }): ReactNode {
  const token = useStore(device, (state) => state.pushToken);
  if (token === null) return <p>Turn on notifications in the app to receive them here.</p>;
  return <PushButtons key={token} device={device} token={token} />;
}
