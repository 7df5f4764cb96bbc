import { vi } from 'vitest';
import { SAMPLE_YARD } from '../../dev/standIns/samplePosition';
import { startHeadlessApp } from './headlessApp';

export const until = (check) => vi.waitUntil(check, { timeout: 100_000, interval: 20 });

/**
 * A new rider's stores, ready to keep areas. Every tile is answered with the server's first, which spares it drawing a
 * thousand. `onTile` may answer instead.
 */
export async function startKeepingApp(server, { onTile = (_count: number) => {}, ...state }: any = {}) {
  const rider = await server.signUp();
  const app = await startHeadlessApp(server, state);
  const { http } = app.devices.network;
  const tiles: string[] = [];
  let picture;
  app.devices.network.http = async (request) => {
    if (!request.url.startsWith('/tiles') || !app.phone.getState().online) return http(request);
    const answer = await (picture ??= http({ ...request, url: '/tiles/0/0/0.png', signal: undefined }));
    return { ...answer, ...onTile(tiles.push(request.url)) };
  };
  await app.runtime.setSession(rider.session);
  const areaOf = (id) => app.stores.offlineAreas.state.getState().areas[id];
  async function keep(at = SAMPLE_YARD) {
    const id = await app.stores.savedPlaces.create({ name: 'Yard', kind: 'yard', ...at });
    await app.stores.offlineAreas.keep({ id, ...at });
    return id;
  }
  const kept = (id) => until(() => areaOf(id).state === 'kept');
  return { app, rider, tiles, files: app.devices.files.stored, areaOf, keep, kept };
}
