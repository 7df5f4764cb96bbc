import type { ScreenTable } from './screenTable';

export type CareParams = Record<never, never>;

export const careScreens: ScreenTable<CareParams> = {};
