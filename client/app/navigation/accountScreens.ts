import { RefusedChangesScreen } from '../screens/account/RefusedChangesScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import type { ScreenTable } from './screenTable';

export type AccountParams = {
  Welcome: undefined;
  RefusedChanges: undefined;
};

export const accountScreens: ScreenTable<AccountParams> = {
  Welcome: { screen: WelcomeScreen },
  RefusedChanges: { screen: RefusedChangesScreen },
};
