import { openBrowserAsync } from 'expo-web-browser';

import type { BrowserService } from '../shared/services';

export const browserService: BrowserService = {
  async openPage(url) {
    await openBrowserAsync(url);
  },
};
