import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeDevice } from '../../fakes/fakeDevice';

/** Shows what the app has handed to the phone. */
export function DeviceLog({ device }: { device: FakeDevice }): ReactNode {
  const { sharedMessages, sharedImageCount, openedUrls, pushToken } = useStore(device);
  const message = sharedMessages.at(-1);
  const sharedUrl = message?.match(/https?:\/\/\S+/)?.[0];

  return (
    <dl>
      <dt>Last shared message</dt>
      <dd>
        {message ?? 'None'}{' '}
        {sharedUrl && (
          <a href={sharedUrl} target="_blank" rel="noreferrer">
            Open the shared link
          </a>
        )}
      </dd>
      <dt>Postcards shared</dt>
      <dd>{sharedImageCount}</dd>
      <dt>Last system page opened</dt>
      <dd>{openedUrls.at(-1) ?? 'None'}</dd>
      <dt>Push token</dt>
      <dd>{pushToken ?? 'None'}</dd>
    </dl>
  );
}
