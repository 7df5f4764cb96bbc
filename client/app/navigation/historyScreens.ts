import { HistoryScreen } from '../screens/history/HistoryScreen';
import type { ScreenTable } from './screenTable';

export type HistoryParams = {
  History: { horseId?: string };
};

export const historyScreens: ScreenTable<HistoryParams> = {
  History: { screen: HistoryScreen, link: 'history' },
};
