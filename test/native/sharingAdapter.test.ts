import { startActivityAsync } from 'expo-intent-launcher';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { sharing } from '../../client/device/phone/sharing';

const mockDisk = new Map();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...parts) {
    const uri = parts.join('/');
    return {
      uri,
      contentUri: uri.replace('file:', 'content:'),
      create: () => {},
      write: (content) => mockDisk.set(uri, content),
      bytes: async () => mockDisk.get(uri),
      delete: () => mockDisk.delete(uri),
    };
  },
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { name: 'Comète / santé.pdf', html: '<p>Sample</p>' };
const SHARED = 'file:///cache/shared/Comète-santé.pdf';

test('a PDF is made on A4 and shared under a safe name', async () => {
  mockDisk.set('file:///cache/Print/1.pdf', '%PDF');
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });
  await sharing.sharePdf(DOCUMENT);
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
  expect(shareAsync).toHaveBeenCalledWith(SHARED, { mimeType: 'application/pdf' });
  expect([...mockDisk]).toEqual([[SHARED, '%PDF']]);
});

test('closing the print sheet is no error, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(sharing.print(DOCUMENT)).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(sharing.print(DOCUMENT)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

test('a PDF opens in what the system has to show it', async () => {
  await sharing.openFile({ name: DOCUMENT.name, mimeType: 'application/pdf', content: '%PDF' });
  const intent = { data: SHARED.replace('file:', 'content:'), type: 'application/pdf', flags: 1 };
  if (Platform.OS === 'ios') expect(printAsync).toHaveBeenLastCalledWith({ uri: SHARED });
  else expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', intent);
});
