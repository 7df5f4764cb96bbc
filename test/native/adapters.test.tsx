import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { authBrowser } from '../../client/device/phone/authBrowser';
import { database } from '../../client/device/phone/database';
import { DateInput } from '../../client/device/phone/DateInput';
import { files } from '../../client/device/phone/files';
import { pickers } from '../../client/device/phone/pickers';
import { secrets } from '../../client/device/phone/secrets';
import { clock, network, system } from '../../client/device/phone/system';
import { createI18n } from '../../client/utils/i18n';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 'after-first-unlock', setItemAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'br' }, { languageCode: 'fr' }, { languageCode: 'en' }],
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => require('./sqliteMock'));

test('a write that fails takes no other write with it', async () => {
  await database.write([['CREATE TABLE notes (text TEXT NOT NULL)']]);
  const insert = (text) => ['INSERT INTO notes VALUES (?)', text];
  const outcomes = await Promise.allSettled([
    database.write([insert('half'), insert(null)]),
    database.write([insert('whole')]),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await database.read('SELECT text FROM notes')).toEqual([{ text: 'whole' }]);
});

test('files are written, replaced and removed by relative path', async () => {
  await files.write('accounts/a/photo', new Uint8Array([1]));
  await files.write('accounts/a/photo', new Uint8Array([2, 3]));
  expect([...(await files.read('accounts/a/photo'))]).toEqual([2, 3]);
  expect(await files.uri('accounts/a/photo')).toMatch(/^file:.*accounts\/a\/photo$/);
  await files.remove('accounts/a');
  await files.remove('accounts/a');
  expect(await files.uri('accounts/a/photo')).toBeNull();
});

test('the token can be read while an iPhone is locked', async () => {
  await secrets.set('session', 'sample');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'sample', {
    keychainAccessible: 'after-first-unlock',
  });
});

test('only the camera asks for a permission, and cancelling picks nothing', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickers.photo('library')).toBeNull();
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pickers.photo('camera')).toBe('denied');
});

test('an unknown connection counts as connected, and no outside address is polled', () => {
  const states = [];
  network.onChange((connected) => states.push(connected));
  for (const isConnected of [null, false, true]) NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(states).toEqual([true, false, true]);
  expect(NetInfo.configure.mock.calls.map(([options]) => options.reachabilityShouldRun())).toEqual([false]);
});

test('the language is the first of the phone’s that Licol speaks', () => {
  expect(system.language()).toBe('fr');
});

test('a timer follows the clock when the phone has slept', () => {
  jest.useFakeTimers();
  const callback = jest.fn();
  clock.at(Date.now() + 3_600_000, callback);
  jest.setSystemTime(Date.now() + 3_600_000);
  jest.advanceTimersByTime(60_000);
  jest.useRealTimers();
  expect(callback).toHaveBeenCalledTimes(1);
});

test.each(['cancel', 'dismiss'])('a sign-in browser that ends with "%s" hands nothing back', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await authBrowser.open('https://licol.example')).toBeNull();
});

function openPicker(props) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <DateInput {...props} label="When" />
    </I18nextProvider>,
  );
  fireEvent.press(screen.getByLabelText('When'));
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType('DateTimePicker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

test('an empty date field opens on the nearest day that it allows', () => {
  expect(openPicker({ mode: 'date', value: '', minimumDay: '2100-04-01' }).value).toEqual(
    new Date(2100, 3, 1),
  );
});

test.each([
  ['date', '2015-04-01', '2015-04-02'],
  ['time', '08:00', '00:30'],
])('the %s field speaks in the phone’s own time zone', async (mode, value, expected) => {
  const onChange = jest.fn();
  const picker = openPicker({ mode, value, onChange });
  expect(mode === 'date' ? picker.value.getDate() : picker.value.getHours()).toBe(mode === 'date' ? 1 : 8);
  act(() => picker.onValueChange({}, new Date(2015, 3, 2, 0, 30)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('OK'));
  expect(onChange.mock.calls).toEqual([[expected]]);
});
