import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { invalidFields, REQUIRED } from '@licol/domain/common/validation';
import type { RequestHandler, Response } from 'express';
import multer from 'multer';
import type { CoreServices } from '../coreServices';
import { createFairQueue } from '../utils/fairQueue';
import { HttpError, unreadable } from '../utils/httpError';
import { isMainThreadBusy } from '../utils/mainThreadLoad';
import { isStorageFault } from '../utils/storageFaults';
import { discardUpload, receiveUpload, uploadFolder, type Upload } from '../utils/uploads';
import { callerOf } from './auth';
import { readingInTurn } from './turns';

const UPLOADS_PER_CALLER = 100;

/** Uploads take turns chunk by chunk, so one that stalls holds no place, and a hundred weigh no more than one. */
const chunks = createFairQueue({
  atOnce: 2,
  atOncePerCaller: 1,
  maxJobs: Infinity,
  slowsWhen: isMainThreadBusy,
});

type Needs = Pick<CoreServices, 'settings' | 'log'>;

async function receive({ settings, log }: Needs, source: Readable, response: Response, maxBytes: number) {
  const caller = callerOf(response);
  const upload = await receiveUpload(source, uploadFolder(settings.STORAGE_DIR), maxBytes, (keep) =>
    chunks.run(caller, keep),
  );
  const discard = () =>
    discardUpload(upload).catch((err: unknown) => log.warn({ err }, 'upload not removed'));
  if (response.closed) await discard();
  else response.once('close', discard);
  return upload;
}

function refuse(error: unknown): never {
  throw error instanceof HttpError || isStorageFault(error) ? error : unreadable();
}

/** Takes the whole body, whatever its declared type. */
export const bodyUpload = (services: Needs, maxBytes: number): RequestHandler =>
  readingInTurn(UPLOADS_PER_CALLER, async (request, response, next) => {
    response.locals.upload = await receive(services, request, response, maxBytes)
      .catch(refuse)
      .finally(() => request.resume());
    next();
  });

/** Takes a form's `file`, and leaves its other fields in `request.body`. */
export const fileUpload = (services: Needs, maxBytes: number): RequestHandler =>
  readingInTurn(UPLOADS_PER_CALLER, async (request, response, next) => {
    const storage: multer.StorageEngine = {
      _handleFile(_request, { stream, originalname }, done) {
        response.once('close', () => stream.destroy());
        receive(services, stream, response, maxBytes).then((upload) => {
          response.locals.upload = { ...upload, fileName: originalname };
          done(null, {});
        }, done);
      },
      _removeFile: (_request, _file, done) => done(null),
    };
    const parser = multer({ storage, limits: { files: 1, fields: 10, fieldSize: 4096 } }).single('file');
    await promisify(parser)(request, response).catch(refuse);
    next();
  });

export function uploadOf(response: Response): Upload {
  if (!response.locals.upload) throw invalidFields({ file: REQUIRED });
  return response.locals.upload as Upload;
}
