import type { rides as english } from '../en/rides';

export const rides: typeof english = {};
