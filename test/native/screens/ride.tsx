import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';

async function press(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('a ride is recorded, saved and looked at with no signal', async () => {
  const app = await renderApp();
  await app.goTo('Home', { screen: 'Rides' });
  await press('Record a ride');
  await press('Start');
  await screen.findByLabelText('Pause');
  await act(() => app.replay({ route: 150 }));
  await act(() => app.stores.rides.addPhotoToRecording({ size: 1, bytes: async () => new Uint8Array(1) }));
  const { rideId, photos } = app.stores.recorder.state.getState();
  await press('Photo 1');
  expect(await screen.findByText('Delete photo')).toBeOnTheScreen();
  await press('Back');
  await press('Stop');
  await press('Save ride');
  expect(await screen.findByText('Start this ride')).toBeOnTheScreen();

  for (const [name, text] of [
    ['RidePhoto', 'Caption'],
    ['EditRide', 'Delete ride'],
    ['RideComments', 'Be the first'],
    ['MyRides', 'Import a GPX or KML file'],
    ['BlockedRiders', 'Blocked riders'],
  ]) {
    await app.goTo(name, { rideId, photoId: photos[0].id });
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
