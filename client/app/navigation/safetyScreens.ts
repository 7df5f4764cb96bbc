import type { ScreenTable } from './screenTable';

export type SafetyParams = Record<never, never>;

export const safetyScreens: ScreenTable<SafetyParams> = {};
