import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** A server's clock that a test can put forward. */
export function movableClock() {
  let offset = 0;
  return { now: () => Date.now() + offset, advance: (by: number) => void (offset += by) };
}

/** Gives the rider an emergency contact, linked to `account` if there is one. */
export async function addContact(rider, name: string, account?, phoneE164 = '+33612345678') {
  const contact = await rider.create('emergency-contacts', { name, phoneE164 });
  if (account) {
    const { token } = (await rider.post(`/api/emergency-contacts/${contact.id}/invitations`)).body;
    await account.post(`/api/invitations/${token}/accept`);
  }
  return contact;
}

export async function riderWithContact(server, friendProfile = {}) {
  const rider = await server.signUp({ displayName: 'Camille' });
  const friend = await server.signUp({ displayName: 'Alex', ...friendProfile });
  return { rider, friend, contact: await addContact(rider, 'Alex', friend) };
}

export const openLiveSession = async (rider) =>
  (await rider.put(`/api/live-sessions/${randomUUID()}`, {})).body;

/** A socket for one test, signed in when `account` is given. `received(name)` lists what came with that event. */
export async function openSocket(server, account?, extraHeaders = {}) {
  const socket = io(server.url, {
    transports: ['websocket'],
    forceNew: true,
    extraHeaders,
    auth: { token: account?.token },
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  onTestFinished(() => void socket.close());
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  const received = (name: string) =>
    events.filter((event) => event.name === name).map(({ payload }) => payload);
  return Object.assign(socket, { received });
}

export async function watchLive(server, token: string) {
  const viewer = await openSocket(server);
  return Object.assign(viewer, { view: await viewer.emitWithAck('join', token) });
}
