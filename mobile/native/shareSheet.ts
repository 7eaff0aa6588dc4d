import { Platform, Share } from 'react-native';
import type { ShareSheet } from '../lib/services';

export const shareSheet: ShareSheet = {
  async share({ title, message, url }) {
    // Android ignores `url`, so there the link ends the message.
    const content =
      Platform.OS === 'ios'
        ? { message, url }
        : { title, message: [message, url].filter(Boolean).join('\n') };
    await Share.share(content, { subject: title, dialogTitle: title });
  },
};
