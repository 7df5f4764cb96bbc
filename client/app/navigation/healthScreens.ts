import type { ScreenTable } from './screenTable';

export type HealthParams = Record<never, never>;

export const healthScreens: ScreenTable<HealthParams> = {};
