import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeDevice } from '../../fakes/fakeDevice';

const CONDITIONS = [
  { label: 'Deny the health permission', key: 'healthStatus', on: 'denied', off: 'granted' },
  { label: 'Deny background reads', key: 'canReadInBackground', on: false, off: true },
  { label: 'Block notifications', key: 'pushPermission', on: 'blocked', off: 'undetermined' },
  { label: 'Go offline', key: 'isOffline', on: true, off: false },
  { label: 'Fail the server', key: 'serverMode', on: 'failing', off: 'working' },
  { label: 'Fill the storage', key: 'isStorageFull', on: true, off: false },
] as const;

export function ConditionSwitches({ device }: { device: FakeDevice }): ReactNode {
  const state = useStore(device);

  return CONDITIONS.map(({ label, key, on, off }) => (
    <label key={key}>
      <input
        type="checkbox"
        checked={state[key] === on}
        onChange={(event) => {
          device.setState({ [key]: event.target.checked ? on : off });
          device.enterForeground();
        }}
      />
      {label}
    </label>
  ));
}
