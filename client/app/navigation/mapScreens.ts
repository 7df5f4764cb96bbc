import type { ScreenTable } from './screenTable';

export type MapParams = Record<never, never>;

export const mapScreens: ScreenTable<MapParams> = {};
