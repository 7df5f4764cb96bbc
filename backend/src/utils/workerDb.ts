import { Piscina } from 'piscina';
import { createPool } from '../config/db';

/** A worker thread's own connection, so that map work never holds one that the API is waiting for. */
export const workerDb = createPool(Piscina.workerData as string, 1);
