import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from './types';

export const sharing: Sharing = {
  async shareText(text) {
    await setStringAsync(text);
    return 'copied';
  },
  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
