import { bilingual } from '@licol/domain/common/language';
import type { RequestHandler } from 'express';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Db } from '../config/db';
import { HttpError } from '../utils/httpError';
import { hashToken } from '../utils/tokens';
import { callerOf } from './auth';

const WRITES_PER_MINUTE = 60_000;

async function consume(limiter: RateLimiterAbstract, key: string) {
  try {
    await limiter.consume(key);
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    const retryAfterS = Math.ceil(outcome.msBeforeNext / 1000);
    const minutes = Math.ceil(retryAfterS / 60);
    const message = bilingual(
      `Too many attempts. Try again in ${minutes} min.`,
      `Trop de tentatives. Réessayez dans ${minutes} min.`,
    );
    throw new HttpError(429, 'rate_limited', message, { retryAfterS });
  }
}

/** An allowance that all server processes share. Keys are hashed, so no email or address is stored. */
export function sharedAllowance(db: Db, name: string, points: number, minutes: number) {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: minutes * 60,
  });
  /** Throws a 429 once the allowance is spent. */
  const spend = (key: string) => consume(limiter, hashToken(key));
  const refund = (key: string) => limiter.reward(hashToken(key));
  return {
    spend,
    refund,
    /** Work that fails or is refused costs nothing, so it can be tried again. */
    async spendOnSuccess(key: string, work: () => Promise<unknown>) {
      try {
        await spend(key);
        await work();
      } catch (error) {
        await refund(key);
        throw error;
      }
    },
    reset: (key: string) => limiter.delete(hashToken(key)),
  };
}

export function limitWrites(): RequestHandler {
  const limiter = new RateLimiterMemory({ points: WRITES_PER_MINUTE, duration: 60 });
  return async (_request, response, next) => {
    await consume(limiter, callerOf(response));
    next();
  };
}
