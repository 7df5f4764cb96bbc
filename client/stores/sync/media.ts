import { bilingual } from '@licol/domain/common/language';
import { isPdf, MAX_MEDIA_BYTES } from '@licol/domain/common/media';
import { InvalidInput } from '@licol/domain/common/validation';
import { difference, uniq } from 'es-toolkit/array';
import { syncApi } from '../../api/sync';
import type { PickedFile } from '../../device/pickers';
import { ApiError, hasStatus } from '../../utils/api';
import type { AccountBase } from '../accountBase';

export interface Upload {
  mediaId: string;
  /** A document may be a PDF. */
  kind: 'photo' | 'document';
  /** Sent only if the server no longer has it. */
  wasSent?: boolean;
}

const MEGABYTES = MAX_MEDIA_BYTES / 1024 / 1024;
const TOO_LARGE = bilingual(
  `This file is over the limit of ${MEGABYTES} MB.`,
  `Ce fichier dépasse la limite de ${MEGABYTES} Mo.`,
);
const FALSE_PDF = bilingual(
  'This file is named like a PDF, but is not one. Download it again, or take a photo of the paper.',
  'Ce fichier porte le nom d’un PDF, mais n’en est pas un. Téléchargez-le à nouveau, ou photographiez le document.',
);
const NOT_ARRIVED = bilingual(
  'This file has not arrived. The phone that added it has not sent it yet, or lists it under Refused changes.',
  'Ce fichier n’est pas arrivé. Le téléphone qui l’a ajouté ne l’a pas encore envoyé, ou le signale dans Modifications refusées.',
);

export type Media = ReturnType<typeof createMedia>;

/** The account's own photos and papers. Each stays on the phone once added or opened. */
export function createMedia({
  devices: { files, system },
  api,
  outbox,
  folder,
}: Pick<AccountBase, 'devices' | 'api' | 'outbox' | 'folder'>) {
  const { uploadFile, downloadFile, hasFile } = syncApi(api);
  const pathOf = (mediaId: string) => `${folder}/media/${mediaId}`;
  const locating = new Map<string, Promise<string>>();

  const uploads = outbox.channel<Upload>('upload', {
    lane: 'media',
    subject: ({ mediaId }) => mediaId,
    async send({ mediaId, kind, wasSent }) {
      if (!(await files.uri(pathOf(mediaId))) || (wasSent && (await hasFile(mediaId)))) return;
      await uploadFile(mediaId, kind, await files.uploadPart(pathOf(mediaId))).catch((error: unknown) => {
        // After a restore, the member who added it may have sent it first.
        if (!wasSent || !hasStatus(error, 404)) throw error;
      });
    },
  });

  async function locate(mediaId: string) {
    const kept = await files.uri(pathOf(mediaId));
    if (kept) return kept;
    const bytes = await downloadFile(mediaId).catch((error: unknown) => {
      throw hasStatus(error, 404) ? new ApiError(404, { code: 'not_found', message: NOT_ARRIVED }) : error;
    });
    await files.write(pathOf(mediaId), bytes);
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
      const bytes = await file.bytes();
      if (file.mimeType === 'application/pdf' && !isPdf(bytes)) throw new InvalidInput(FALSE_PDF);
      const mediaId = system.newId();
      await files.write(pathOf(mediaId), bytes);
      await uploads.add([{ mediaId, kind }]);
      return mediaId;
    },
    bytes: (mediaId: string) => uri(mediaId).then(() => files.read(pathOf(mediaId))),
    unsentIds: () => uploads.all().map(({ payload }) => payload.mediaId),
    /** Frees the phone's copy, and with it an upload that is still waiting. */
    forget: (mediaId: string) => files.remove(pathOf(mediaId)),
    /** Queues those of the files that this phone holds, for a server that may have lost them. */
    async sendAgain(mediaIds: string[]) {
      const refused = uploads.all().flatMap(({ payload, refusal }) => (refusal ? payload.mediaId : []));
      await uploads.add(
        difference(uniq(mediaIds), refused).map((mediaId) => ({ mediaId, kind: 'document', wasSent: true })),
      );
    },
  };
}
