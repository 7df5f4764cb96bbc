import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { FailureLogScreen } from '../screens/account/FailureLogScreen';
import { ForgotPasswordScreen } from '../screens/account/ForgotPasswordScreen';
import { RefusedChangesScreen } from '../screens/account/RefusedChangesScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { YourDataScreen } from '../screens/account/YourDataScreen';
import type { ScreenTable } from './screenTable';
import type { AccountParams } from './accountParams';

export const accountScreens: ScreenTable<AccountParams> = {
  Welcome: { screen: WelcomeScreen },
  ForgotPassword: { screen: ForgotPasswordScreen },
  EditProfile: { screen: EditProfileScreen },
  ChangePassword: { screen: ChangePasswordScreen },
  YourData: { screen: YourDataScreen },
  DeleteAccount: { screen: DeleteAccountScreen },
  FailureLog: { screen: FailureLogScreen },
  RefusedChanges: { screen: RefusedChangesScreen },
};
