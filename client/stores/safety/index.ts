import type { Core } from '../core';
import type { RideStores } from '../rides';

export async function createSafetyStores(_core: Core, _rides: RideStores) {
  return {};
}
