import { registerRootComponent } from 'expo';

import { createPreviewApp } from './createPreviewApp';
import { PreviewPage } from './panel/PreviewPage';
import { APP_PATH } from './previewControls';

// The page embeds the app in a frame, so that the app's window and modals have a phone's size.
registerRootComponent(location.pathname === APP_PATH ? createPreviewApp() : PreviewPage);
