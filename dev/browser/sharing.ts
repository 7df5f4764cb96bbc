import type { Sharing } from '../../client/device/sharing';
import { handOver, type Phone } from '../standIns/phoneState';

export const browserSharing = (phone: Phone): Sharing => ({
  shareText: async (message) => handOver(phone, 'share', message),
  async shareFile({ name, mimeType, content }) {
    handOver(phone, 'file', name);
    const blob = new Blob([typeof content === 'string' ? content : new Uint8Array(content)], {
      type: mimeType,
    });
    Object.assign(document.createElement('a'), { download: name, href: URL.createObjectURL(blob) }).click();
  },
});
