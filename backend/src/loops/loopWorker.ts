import type { LoopQuery } from '@licol/domain/loops/loop';
import { waysIn } from '../models/ways';
import { workerDb } from '../utils/workerDb';
import { findLoops, searchBox } from './findLoops';

/** Answers in JSON text, which costs the main thread far less than thousands of cloned positions. */
export default async function loopWorker(query: LoopQuery): Promise<string> {
  return JSON.stringify(findLoops(await waysIn(workerDb, searchBox(query)), query));
}
