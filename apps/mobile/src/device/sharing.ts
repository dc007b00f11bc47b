import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../services/system';

export const sharingService: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  // iOS takes the type from the file's extension.
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType: mimeType ?? undefined }),
};
