import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { ClipboardAdapter } from '../adapters';

export const clipboard: ClipboardAdapter = {
  async copyText(text) {
    await setStringAsync(text);
  },
  readText: () => getStringAsync(),
};
