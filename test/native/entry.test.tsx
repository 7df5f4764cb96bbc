import { render, screen, waitFor } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, AppState } from 'react-native';
import { inBackground, native } from './nativeNotifee';
import { SAMPLE_USER } from './sampleUser';

// The entry file with the phone's own adapters, over mocks of the libraries that need a phone.
jest.mock('../../client/global.css', () => ({}));
jest.mock('expo-sqlite', () => require('./sqliteMock'));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('react-native-volume-manager', () => ({}));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => {} }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'fr' }],
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Paris' }]),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// The phone has no signal.
jest.mock('axios', () => ({
  ...jest.requireActual('axios'),
  getAdapter: () => () => Promise.reject(new (jest.requireActual('axios').AxiosError)('Network Error')),
}));
jest.mock('../../client/stores/runtime', () => {
  const actual = jest.requireActual('../../client/stores/runtime');
  return { ...actual, runtimeStarter: jest.fn(actual.runtimeStarter) };
});
jest.spyOn(require('socket.io-client').Socket.prototype, 'connect').mockReturnThis();

const IN_HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const name of Object.getOwnPropertyNames(Intl)) if (!IN_HERMES.includes(name)) delete Intl[name];

AppState.currentState = 'background';
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../client');

const start = require('../../client/stores/runtime').runtimeStarter.mock.results[0].value;
const patiently = { timeout: 30_000 };

async function signIn() {
  const runtime = await start();
  await runtime.setSession({ token: 'sample', user: SAMPLE_USER });
  return runtime.account.getState().stores;
}
afterEach(async () => (await start()).setSession(null));
afterAll(async () => (await start()).stop());

test('a first launch opens on Welcome, in the phone’s language', async () => {
  const App = registerComponent.mock.calls.findLast(([name]) => name === 'main')[1]();
  render(<App />);
  expect(await screen.findByLabelText('Mot de passe', {}, patiently)).toBeOnTheScreen();
});

test('French plurals hold with no more of Intl than Hermes has', async () => {
  const t = (await start()).i18n.getFixedT('fr');
  expect([0, 1, 2].map((count) => t('care:due.late', { count }))).toEqual([
    '0 jour de retard',
    '1 jour de retard',
    '2 jours de retard',
  ]);
});

test('the phone’s zone is one that Hermes on an iPhone will take', () => {
  const { DateTimeFormat } = Intl;
  const known = new Set(['UTC', 'Europe/Paris']);
  const asOnIphone = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (!options?.timeZone) known.add('Asia/Kolkata');
    else if (!known.has(options.timeZone)) throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, options);
  });
  require('expo-localization').getCalendars.mockReturnValueOnce([{ timeZone: 'Asia/Kolkata' }]);
  const zone = require('../../client/device/phone/system').clock.zone();
  expect(require('../../client/utils/format').createFormat('en', zone).time(0)).toBe('05:30');
  asOnIphone.mockRestore();
});

test('with no screen, Done on a reminder reaches the care log', async () => {
  const { records, reminders } = await signIn();
  const eventId = await records.save((batch) =>
    batch.create('careEvents', {
      horseId: batch.create('horses', { name: 'Comète', sex: 'mare' }),
      type: 'farrier',
      scheduledAt: new Date(Date.now() + 3 * 86_400_000).toISOString(),
      reminderMinutes: 60,
    }),
  );
  await reminders.replan();
  const [notification] = native.createTriggerNotification.mock.lastCall;
  const { EventType } = require('@notifee/react-native');
  await inBackground({ type: EventType.ACTION_PRESS, detail: { notification, pressAction: { id: 'done' } } });
  await waitFor(() => expect(records.get('careEvents', eventId).status).toBe('done'), patiently);
});

test('with no screen, the positions that the phone delivers are recorded', async () => {
  const { recorder } = await signIn();
  await recorder.start();
  const locations = [48, 48.0002].map((latitude, index) => ({
    timestamp: Date.now() + index * 10_000,
    coords: { latitude, longitude: 2, accuracy: 4 },
  }));
  await jest.mocked(defineTask).mock.calls[0][1]({ data: { locations }, error: null });
  expect(recorder.segments().flat()).toMatchObject([{ lat: 48 }, { lat: 48.0002 }]);
});
