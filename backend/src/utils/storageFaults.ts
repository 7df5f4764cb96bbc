import { bilingual } from '@licol/domain/common/language';
import { HttpError } from './httpError';

const FULL_OR_READ_ONLY = new Set<unknown>(['ENOSPC', 'EDQUOT', 'EFBIG', 'EROFS', 'EACCES', 'EPERM', 'EIO']);

const codeOf = (error: unknown) => (error as NodeJS.ErrnoException).code;

export const isStorageFault = (error: unknown) => FULL_OR_READ_ONLY.has(codeOf(error));
export const isMissingFile = (error: unknown) => codeOf(error) === 'ENOENT';

export const unlessMissing = <Result>(reading: Promise<Result>) =>
  reading.catch((error: unknown) => (isMissingFile(error) ? undefined : Promise.reject(error)));

export const storageUnavailable = () =>
  new HttpError(
    503,
    'storage_unavailable',
    bilingual(
      'The server cannot store files at the moment. Try again later.',
      'Le serveur ne peut pas enregistrer de fichiers pour le moment. Réessayez plus tard.',
    ),
    { retryAfterS: 60 },
  );
