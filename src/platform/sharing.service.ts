import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '../shared/services';

export const sharingService: SharingService = {
  async shareText(message) {
    // expo-sharing accepts only files, and Share drops its `url` field on Android.
    await Share.share({ message });
  },

  async shareViewImage(view, dialogTitle) {
    // The file is not released, since the receiving app can read it after the sheet closes.
    const fileUri = await captureRef(view, { format: 'png', result: 'tmpfile' });
    await shareAsync(fileUri, { dialogTitle, mimeType: 'image/png', UTI: 'public.png' });
  },
};
