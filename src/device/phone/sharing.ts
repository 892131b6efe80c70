import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingAdapter } from '../adapters';

export const sharing: SharingAdapter = {
  async shareLink({ message, url }) {
    // Android ignores Share's `url` field, so the link travels in the message on both platforms.
    await Share.share({ message: `${message}\n${url}` });
  },
  async shareImage({ fileName, pngBase64 }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(pngBase64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
