import type { CoreServices } from '../services';

/** Imports the files of `folder` that are new or have changed. */
export async function importDataFolder(_services: CoreServices, _folder: string): Promise<void> {}
