import { createRequire } from 'node:module';
import { InvalidInput } from '@licol/domain/common/validation';
import { HttpError, invalid } from './httpError';

export interface WorkerCall {
  script: string;
  exportName: string;
  job: unknown;
}

/** An error loses its class between threads, so a refusal travels as a value. */
export type WorkerOutcome = { result: unknown } | { refusal: ConstructorParameters<typeof HttpError> };

// Like Piscina: in a thread, tsx compiles for `require` alone.
const load = createRequire(import.meta.url);

export default async function runCall({ script, exportName, job }: WorkerCall): Promise<WorkerOutcome> {
  const exported = load(script) as Record<string, (job: unknown) => unknown>;
  try {
    return { result: await exported[exportName]!(job) };
  } catch (error) {
    const refusal = error instanceof InvalidInput ? invalid(error) : error;
    if (!(refusal instanceof HttpError)) throw error;
    return { refusal: [refusal.status, refusal.code, refusal.message, refusal.details] };
  }
}
