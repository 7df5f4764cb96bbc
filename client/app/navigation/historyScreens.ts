import type { ScreenTable } from './screenTable';

export type HistoryParams = Record<never, never>;

export const historyScreens: ScreenTable<HistoryParams> = {};
