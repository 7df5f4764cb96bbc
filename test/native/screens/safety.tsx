import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../renderApp';

async function press(name: string) {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(control));
}
const shows = async (text: string | RegExp) => expect(await screen.findByText(text)).toBeOnTheScreen();

test('a contact is added, and with no network a fall is counted down and shown as not sent', async () => {
  const app = await renderApp();
  await app.goTo('Invitation', { token: 'sample' });
  await shows(/No connection to the server/);

  await app.goTo('EmergencyContacts');
  await press('Add a contact');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Alex');
  fireEvent.changeText(screen.getByLabelText('Phone'), '06 12 34 56 78');
  await press('Save');
  await shows('SMS: needs your tap');

  await app.goTo('LiveShare');
  await press('Start sharing');
  await shows('The link will work once the server is reached');

  await act(() => app.stores.recorder.start().then(app.stores.fallWatch.turnOn));
  if (Platform.OS === 'android') await shows(/Put the phone in your pocket/);
  await act(async () => app.simulateFall());
  await press('Send now');
  await shows('Alert not sent yet');
  await shows('SMS composer opened');
  await press("I'm OK");
  await shows('Cancelling the alert');
  await press('Close');

  const notice = { id: 'sample', kind: 'fall', title: 'Sam may have fallen', body: 'A sample.', link: '' };
  await act(async () => app.stores.safetyInbox.state.setState({ notices: [notice] }));
  await shows(notice.title);
});
