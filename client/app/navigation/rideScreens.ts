import type { ScreenTable } from './screenTable';

export type RideParams = Record<never, never>;

export const rideScreens: ScreenTable<RideParams> = {};
