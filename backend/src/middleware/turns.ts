import type { RequestHandler } from 'express';
import { createFairQueue } from '../utils/fairQueue';
import { callerOf } from './auth';

export const REQUESTS_AT_WORK = 4;
const MAX_REQUESTS = 4096;
const SMALL_BODY_BYTES = 64 * 1024;
const LARGE_BODIES_AT_ONCE = 256;
const STALLED_AFTER_MS = 30_000;

/** A caller's other requests to this handler wait here, where they hold no connection and no one waits behind them. */
export function inTurn(handler: RequestHandler): RequestHandler {
  const queue = createFairQueue({
    atOnce: Infinity,
    atOncePerCaller: REQUESTS_AT_WORK,
    maxJobs: MAX_REQUESTS,
  });
  return (request, response, next) =>
    queue.run(callerOf(response), () => {
      const isAbandonedRead = request.method === 'GET' && response.closed;
      if (!isAbandonedRead) return handler(request, response, next);
    });
}

/** A large body is left unread, on its sender's side, until one of the caller's earlier ones has been answered. */
export function readingInTurn(atOncePerCaller: number, read: RequestHandler): RequestHandler {
  const queue = createFairQueue({ atOnce: LARGE_BODIES_AT_ONCE, atOncePerCaller, maxJobs: MAX_REQUESTS });
  return (request, response, next) => {
    const {
      'content-length': length = 0,
      'transfer-encoding': chunked,
      'content-encoding': packed,
    } = request.headers;
    if (!chunked && !packed && Number(length) <= SMALL_BODY_BYTES) return read(request, response, next);
    const answered = new Promise((resolve) => response.once('close', resolve));
    return queue.run(callerOf(response), async () => {
      if (response.closed) return;
      request.setTimeout(STALLED_AFTER_MS).once('end', () => response.writableEnded || request.setTimeout(0));
      await read(request, response, next);
      await answered;
    });
  };
}
