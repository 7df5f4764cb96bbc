import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printAsync, printToFileAsync, type PrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { PAGE, type SharedFile, type Sharing } from '../sharing';

const PDF = 'application/pdf';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

const { width, height, margin } = PAGE;
// iOS takes its margins from here, and Android from the document's @page rule.
const PAPER = { width, height, margins: { top: margin, right: margin, bottom: margin, left: margin } };

function writeToCache({ name, content }: SharedFile) {
  const file = new File(Paths.cache, 'shared', name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

const shareFile = async (file: SharedFile) => shareAsync(writeToCache(file).uri, { mimeType: file.mimeType });

/** iOS reports a print sheet that the rider closed as an error. */
const showPrintSheet = (options: PrintOptions) =>
  printAsync(options).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });

export const sharing: Sharing = {
  shareText: async (message) => void (await Share.share({ message })),
  shareFile,
  async openFile(file) {
    // Expo has no Quick Look. The iPhone's print sheet shows every page of a PDF, and zooms.
    if (Platform.OS === 'ios')
      return file.mimeType === PDF ? showPrintSheet({ uri: writeToCache(file).uri }) : shareFile(file);
    const intent = {
      data: writeToCache(file).contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    };
    // With no viewer installed, the share sheet still offers somewhere to put it.
    await startActivityAsync('android.intent.action.VIEW', intent).catch(() => shareFile(file));
  },
  print: ({ html }) => showPrintSheet({ html, ...PAPER }),
  async sharePdf({ name, html }) {
    const printed = new File((await printToFileAsync({ html, ...PAPER })).uri);
    const content = await printed.bytes();
    printed.delete();
    await shareFile({ name, mimeType: PDF, content });
  },
};
