import type { Files } from '../../client/device/storage';

const open = () => caches.open('licol-files');
const keyOf = (path: string) => `${location.origin}/files/${path}`;
const find = async (path: string) => (await (await open()).match(keyOf(path)))?.blob();

async function blobAt(path: string) {
  const blob = await find(path);
  if (!blob) throw new Error(`There is no file ${path}.`);
  return blob;
}

export const files: Files = {
  write: async (path, bytes) => (await open()).put(keyOf(path), new Response(new Uint8Array(bytes))),
  read: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),
  uri: (path) => find(path).then((blob) => (blob ? URL.createObjectURL(blob) : null)),
  uploadPart: blobAt,
  async remove(path) {
    const cache = await open();
    const doomed = (await cache.keys()).filter(({ url }) => `${url}/`.startsWith(`${keyOf(path)}/`));
    await Promise.all(doomed.map((key) => cache.delete(key)));
  },
};
