import type { Core } from '../core';

export async function createHealthStores(_core: Core) {
  return {};
}
