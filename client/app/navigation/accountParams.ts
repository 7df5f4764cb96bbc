export type AccountParams = {
  Welcome: undefined;
  ForgotPassword: { email: string };
  EditProfile: undefined;
  ChangePassword: undefined;
  YourData: undefined;
  DeleteAccount: undefined;
  FailureLog: undefined;
  RefusedChanges: undefined;
};
