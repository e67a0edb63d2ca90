import './panel.css';

import { type ReactNode, useState } from 'react';

import { APP_PATH, type PreviewControls } from '../previewControls';
import { ControlPanel } from './ControlPanel';

export function PreviewPage(): ReactNode {
  const [controls, setControls] = useState<PreviewControls>();

  return (
    <main className="preview">
      <iframe
        title="Twende"
        src={APP_PATH + location.search}
        onLoad={(event) => setControls(event.currentTarget.contentWindow?.preview)}
      />
      {controls && <ControlPanel {...controls} />}
    </main>
  );
}
