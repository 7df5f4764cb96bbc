import { invalidFields, REQUIRED } from '@licol/domain/common/validation';
import express, { type Request, type RequestHandler } from 'express';
import multer from 'multer';
import { tooLarge, unreadable } from '../utils/httpError';
import { readingInTurn, REQUESTS_AT_WORK } from './turns';

const MEGABYTE = 1024 * 1024;

const refusingClearly = (parser: RequestHandler, maxBytes: number): RequestHandler =>
  readingInTurn(REQUESTS_AT_WORK, (request, response, next) =>
    parser(request, response, (error?: unknown) => {
      if (!error) return next();
      const { type, code } = error as { type?: string; code?: string };
      next(type === 'entity.too.large' || code === 'LIMIT_FILE_SIZE' ? tooLarge(maxBytes) : unreadable());
    }),
  );

export const jsonBody = (maxBytes = MEGABYTE) => refusingClearly(express.json({ limit: maxBytes }), maxBytes);

export const formBody = () => refusingClearly(express.urlencoded({ limit: MEGABYTE }), MEGABYTE);

export const fileBody = (maxBytes: number) =>
  refusingClearly(
    multer({ limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 4096 } }).single('file'),
    maxBytes,
  );

export function uploadedFile(request: Request) {
  if (!request.file) throw invalidFields({ file: REQUIRED });
  return request.file;
}
