import { Fragment, type ReactNode } from 'react';

import { TEST_LOGINS } from '../../seed/testLogins';
import type { PreviewControls } from '../previewControls';
import { ConditionSwitches } from './ConditionSwitches';
import { DeviceLog } from './DeviceLog';
import { NotificationList } from './NotificationList';
import { StepButtons } from './StepButtons';

function resetPhone(): void {
  localStorage.clear();
  location.reload();
}

export function ControlPanel({ device, runtime, expireSession }: PreviewControls): ReactNode {
  const isIos = device.services.platform === 'ios';

  function syncInBackground(): void {
    device.addWalk({ steps: 1_000, meters: 750 });
    void runtime.runBackgroundSync();
  }

  return (
    <aside>
      <h1>Twende preview</h1>
      <p>
        Simulating {isIos ? 'an iPhone' : 'an Android phone'}.{' '}
        <a href={`/?os=${isIos ? 'android' : 'ios'}`}>Switch</a>
      </p>

      <h2>Test logins</h2>
      <dl>
        {Object.values(TEST_LOGINS).map(({ email, password, description }) => (
          <Fragment key={email}>
            <dt>
              {email} / {password}
            </dt>
            <dd>{description}</dd>
          </Fragment>
        ))}
      </dl>

      <h2>Steps</h2>
      <StepButtons device={device} />

      <h2>Notifications</h2>
      <NotificationList device={device} />

      <h2>Conditions</h2>
      <ConditionSwitches device={device} />

      <h2>Events</h2>
      <button onClick={() => device.enterForeground()}>Return to the foreground</button>
      <button onClick={syncInBackground}>Walk 1,000 steps and run a background sync</button>
      <button onClick={expireSession}>Expire the session</button>
      <button onClick={resetPhone}>Switch to a new phone</button>

      <h2>Phone log</h2>
      <DeviceLog device={device} />
    </aside>
  );
}
