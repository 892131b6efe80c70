import type { SharingAdapter } from '@/device';

/** In place of the share sheet, a link is copied and an image is downloaded. */
export const sharing: SharingAdapter = {
  shareLink: ({ message, url }) => navigator.clipboard.writeText(`${message}\n${url}`),
  async shareImage({ fileName, pngBase64 }) {
    const anchor = document.createElement('a');
    anchor.href = `data:image/png;base64,${pngBase64}`;
    anchor.download = fileName;
    anchor.click();
  },
};
