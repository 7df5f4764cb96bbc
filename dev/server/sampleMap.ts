import type { CoreServices } from '../../backend/src/services';

export async function loadSampleMap(_services: CoreServices): Promise<void> {}
