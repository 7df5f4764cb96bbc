import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from '../storage';

const fileAt = (path: string) => new File(Paths.document, path);

export const files: Files = {
  async write(path, bytes) {
    // Written aside and then moved, so that a killed app leaves no half file under the real name.
    const partial = fileAt(`${path}.part`);
    partial.create({ intermediates: true, overwrite: true });
    partial.write(bytes);
    await partial.move(fileAt(path), { overwrite: true });
  },
  read: (path) => fileAt(path).bytes(),
  uri: async (path) => (fileAt(path).exists ? fileAt(path).uri : null),
  // React Native's FormData takes this description where the web takes a Blob.
  uploadPart: async (path) =>
    ({ uri: fileAt(path).uri, name: 'file', type: 'application/octet-stream' }) as unknown as Blob,
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) (isDirectory ? new Directory(Paths.document, path) : fileAt(path)).delete();
  },
};
