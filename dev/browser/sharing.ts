import type { Printable, SharedFile, Sharing } from '../../client/device/sharing';
import { handOver, type Phone } from '../standIns/phoneState';

const addressOf = ({ content, mimeType }: SharedFile) =>
  URL.createObjectURL(
    new Blob([typeof content === 'string' ? content : new Uint8Array(content)], { type: mimeType }),
  );

export function browserSharing(phone: Phone): Sharing {
  async function openFile(file: SharedFile) {
    handOver(phone, 'file', file.name);
    window.open(addressOf(file));
  }
  // The browser's own Print turns that tab into paper or a PDF.
  const showPages = ({ name, html }: Printable) => openFile({ name, mimeType: 'text/html', content: html });
  return {
    openFile,
    print: showPages,
    sharePdf: showPages,
    shareText: async (message) => handOver(phone, 'share', message),
    async shareFile(file) {
      handOver(phone, 'file', file.name);
      Object.assign(document.createElement('a'), { download: file.name, href: addressOf(file) }).click();
    },
  };
}
