import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';

test('the tabs and the account screens render', async () => {
  const app = await renderApp();
  expect(await screen.findByRole('tab', { name: 'Rides' })).toBeOnTheScreen();
  for (const [name, text, params] of [
    ['Home', 'Preferences', { screen: 'Profile' }],
    ['EditProfile', 'Add a photo'],
    ['ChangePassword', 'Current password'],
    ['YourData', 'What others see'],
    ['DeleteAccount', 'Everything goes, for good'],
    ['RefusedChanges', 'Refused changes'],
    ['FailureLog', /Nothing has failed|Share the log/],
    ['Welcome', 'New here'],
    ['ForgotPassword', 'Send the link', { email: '' }],
  ]) {
    await app.goTo(name, params);
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
