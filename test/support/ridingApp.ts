import { startHeadlessApp } from './headlessApp';

/** The app's stores, recording a ride as `rider`. */
export async function startRidingApp(server, rider, state = {}) {
  const app = await startHeadlessApp(server, { as: rider, permissions: { location: 'granted' }, ...state });
  await app.sync();
  await app.stores.recorder.start();
  await app.replay({ route: 10 });
  const handedOver = (wanted: string) =>
    app.phone.getState().handedOver.flatMap(({ kind, detail }) => (kind === wanted ? [detail] : []));
  const notifications = () =>
    app.phone.getState().fired.flatMap(({ title, dismissed }) => (dismissed ? [] : [title]));
  return Object.assign(app, { handedOver, notifications });
}
