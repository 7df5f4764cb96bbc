import type { Core } from '../core';

export async function createAccountStores(_core: Core) {
  return {};
}
