import express, { type RequestHandler } from 'express';
import { tooLarge, unreadable } from '../utils/httpError';
import { readingInTurn, REQUESTS_AT_WORK } from './turns';

const MEGABYTE = 1024 * 1024;

const refusingClearly = (parser: RequestHandler, maxBytes: number): RequestHandler =>
  readingInTurn(REQUESTS_AT_WORK, (request, response, next) =>
    parser(request, response, (error?: unknown) => {
      if (!error) return next();
      next((error as { type?: string }).type === 'entity.too.large' ? tooLarge(maxBytes) : unreadable());
    }),
  );

export const jsonBody = (maxBytes = MEGABYTE) => refusingClearly(express.json({ limit: maxBytes }), maxBytes);

export const formBody = () => refusingClearly(express.urlencoded({ limit: MEGABYTE }), MEGABYTE);
