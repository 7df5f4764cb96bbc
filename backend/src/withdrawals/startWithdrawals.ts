import { MINUTE, SECOND } from '@licol/domain/common/time';
import type { Services } from '../services';
import { repeat } from '../utils/repeat';
import { writeWithdrawals } from './journal';
import { repeatWithdrawals } from './repeatWithdrawals';

/** Await it before answering anyone. Returns the function that stops it. */
export async function startWithdrawals(services: Services) {
  const { log } = services;
  await repeatWithdrawals(services);
  const stops = [
    repeat(log, () => writeWithdrawals(services), 0, SECOND),
    // This leaves a start little to repeat, and notices a database that was restored under a running server.
    repeat(log, () => repeatWithdrawals(services), MINUTE, MINUTE),
  ];
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
    await writeWithdrawals(services).catch((err: unknown) =>
      log.error({ err }, 'withdrawals are not on disk'),
    );
  };
}
