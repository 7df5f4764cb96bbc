import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../sharing';

export const sharing: Sharing = {
  shareText: async (message) => void (await Share.share({ message })),
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, 'shared', name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
