import type { PickedFile, Pickers } from '../../client/device/pickers';
import { askPermission, type Phone } from '../standIns/phoneState';

const chooseFile = (accept: string) =>
  new Promise<PickedFile | null>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      const bytes = async () => new Uint8Array(await file.arrayBuffer());
      resolve({ name: file.name, mimeType: file.type, size: file.size, bytes });
    };
    input.click();
  });

export const browserPickers = (phone: Phone): Pickers => ({
  photo: async (source) =>
    source === 'camera' && askPermission(phone, 'camera') === 'denied' ? 'denied' : chooseFile('image/*'),
  document: (mimeTypes) => chooseFile(mimeTypes.join()),
});
