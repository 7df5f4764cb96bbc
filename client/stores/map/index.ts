import type { Core } from '../core';

export async function createMapStores(_core: Core) {
  return {};
}
