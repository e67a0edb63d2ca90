import * as Linking from 'expo-linking';

import type { LinkService } from '../shared/services';

export const linkService: LinkService = {
  onLink(listener) {
    function handleUrl(url: string): void {
      // The native module retains each URL, and would replay it to the next subscriber.
      Linking.clearInitialURL();
      listener(url);
    }

    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) handleUrl(launchUrl);

    return () => subscription.remove();
  },
};
