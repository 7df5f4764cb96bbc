import { bilingual } from '@licol/domain/common/language';
import { InvalidInput } from '@licol/domain/common/validation';
import { ApiError } from '../../utils/api';
import type { Media } from '../sync/media';

const NOT_SENT = bilingual(
  'This file has not reached the server yet. Open Licol on the phone that added it.',
  'Ce fichier n’est pas encore arrivé sur le serveur. Ouvrez Licol sur le téléphone qui l’a ajouté.',
);

/** A record travels apart from its file, and may be here long before it. */
export const fileContent = (media: Pick<Media, 'bytes'>, mediaId: string) =>
  media.bytes(mediaId).catch((error: unknown) => {
    throw error instanceof ApiError && error.status === 404 ? new InvalidInput(NOT_SENT) : error;
  });
