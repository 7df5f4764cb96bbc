import type { CoreServices } from '../services';

export interface MapWorkers {
  close(): Promise<void>;
}

export async function startMapWorkers(_services: CoreServices): Promise<MapWorkers> {
  return { close: async () => {} };
}
