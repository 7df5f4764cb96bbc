import { bilingual } from '@licol/domain/common/language';
import { MAX_MEDIA_BYTES, mediaUrl } from '@licol/domain/common/media';
import { InvalidInput } from '@licol/domain/common/validation';
import type { PickedFile } from '../../device/pickers';
import { TRANSFER_TIMEOUT } from '../../utils/api';
import type { AccountBase } from '../accountBase';

export interface Upload {
  mediaId: string;
  /** A document may be a PDF. */
  kind: 'photo' | 'document';
}

const MEGABYTES = MAX_MEDIA_BYTES / 1024 / 1024;
const TOO_LARGE = bilingual(
  `This file is over the limit of ${MEGABYTES} MB.`,
  `Ce fichier dépasse la limite de ${MEGABYTES} Mo.`,
);

export type Media = ReturnType<typeof createMedia>;

/** The account's own photos and papers. Each stays on the phone once added or opened. */
export function createMedia({ devices: { files, system }, api, outbox, folder }: AccountBase) {
  const pathOf = (mediaId: string) => `${folder}/media/${mediaId}`;
  const locating = new Map<string, Promise<string>>();

  const uploads = outbox.channel<Upload>('upload', {
    lane: 'media',
    async send({ mediaId, kind }) {
      if (!(await files.uri(pathOf(mediaId)))) return;
      const form = new FormData();
      form.append('id', mediaId);
      form.append('kind', kind);
      form.append('file', await files.uploadPart(pathOf(mediaId)));
      await api.postForm('/api/media', form, { timeout: TRANSFER_TIMEOUT });
    },
  });

  async function locate(mediaId: string) {
    const kept = await files.uri(pathOf(mediaId));
    if (kept) return kept;
    const { data } = await api.get<ArrayBuffer>(mediaUrl(mediaId), {
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT,
    });
    await files.write(pathOf(mediaId), new Uint8Array(data));
    return (await files.uri(pathOf(mediaId)))!;
  }

  /** The file's address on this phone, after fetching it if need be. */
  function uri(mediaId: string): Promise<string> {
    if (!locating.has(mediaId))
      locating.set(
        mediaId,
        locate(mediaId).finally(() => locating.delete(mediaId)),
      );
    return locating.get(mediaId)!;
  }

  return {
    uri,
    /** Keeps the file and queues its upload. The id can go into a record at once. */
    async add(file: PickedFile, kind: Upload['kind'] = 'photo'): Promise<string> {
      if (file.size > MAX_MEDIA_BYTES) throw new InvalidInput(TOO_LARGE);
      const mediaId = system.newId();
      await files.write(pathOf(mediaId), await file.bytes());
      await uploads.add([{ mediaId, kind }]);
      return mediaId;
    },
    bytes: (mediaId: string) => uri(mediaId).then(() => files.read(pathOf(mediaId))),
    /** Frees the phone's copy, and with it an upload that is still waiting. */
    forget: (mediaId: string) => files.remove(pathOf(mediaId)),
  };
}
