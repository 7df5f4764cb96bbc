import { act, cleanup, configure, render, waitFor } from '@testing-library/react-native';
import { mapValues } from 'es-toolkit/object';
import { Platform } from 'react-native';
import { navigationRef } from '../../client/app/navigation/Navigator';
import { Root } from '../../client/app/Root';
import { createRuntime } from '../../client/stores/runtime';
import { loadConfirmedRecords } from '../../client/stores/sync/confirmedRecords';
import { createTestDevices } from '../support/devices';
import { SAMPLE_USER } from './sampleUser';

configure({ asyncUtilTimeout: 30_000 });

let runtime;
afterEach(async () => {
  cleanup();
  await runtime?.stop();
});

/** The whole app under the phone's own React Native, signed in and with no network. `pulled` are records that the server had sent. */
export async function renderApp(state = {}, pulled = {}) {
  const { devices, ...controls } = createTestDevices({ online: false, os: Platform.OS, ...state });
  runtime = await createRuntime(devices, 'http://localhost');
  const confirmed = await loadConfirmedRecords(devices.database, SAMPLE_USER.id);
  await devices.database.write(
    confirmed.statementsFor({
      records: pulled,
      stamps: mapValues(pulled, (list: object[]) => list.map(() => ({}))),
      deleted: [],
    }),
  );
  await runtime.setSession({ token: 'sample', user: SAMPLE_USER });
  render(<Root devices={devices} start={async () => runtime} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return {
    ...controls,
    stores: runtime.account.getState().stores,
    goTo: (name: string, params?: object) => act(async () => navigationRef.navigate(name, params)),
  };
}
