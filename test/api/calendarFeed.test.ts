import ICAL from 'ical.js';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const server = await startTestServer({ clock: { now: () => Date.parse('2027-01-08T09:00Z') } });
afterAll(() => server.close());

async function ownerWithLink() {
  const rider = await server.signUp({ language: 'fr' });
  const { id: horseId } = await rider.create('horses', { name: 'Comète', sex: 'mare' });
  const { url } = (await rider.post('/api/me/calendar-link')).body;
  const fetchFeed = () => fetch(server.url + new URL(url).pathname);
  async function entries() {
    const calendar = new ICAL.Component(ICAL.parse(await (await fetchFeed()).text()));
    const events = calendar.getAllSubcomponents('vevent').map((each) => new ICAL.Event(each));
    return events.map(({ startDate, summary }) => `${startDate} ${summary}`);
  }
  return { rider, horseId, url, fetchFeed, entries };
}

test('the feed follows due days, bookings and archiving, and holds no cost or note', async () => {
  const { rider, horseId, fetchFeed, entries } = await ownerWithLink();
  await rider.create('routines', {
    horseId,
    kind: 'farrier',
    every: 6,
    unit: 'weeks',
    startedOn: '2026-01-01',
  });
  const farrier = { horseId, type: 'farrier', cost: '91.23', notes: 'Secret note' };
  await rider.create('care-events', { ...farrier, status: 'done', scheduledAt: '2026-12-31T23:30Z' });
  expect(await entries()).toEqual([expect.stringMatching(/^2027-02-12 À prévoir\s: Maréchal · Comète$/)]);
  await rider.post('/api/me/calendar-link', { zone: 'America/Martinique' });
  expect(await entries()).toEqual([expect.stringContaining('2027-02-11')]);

  await rider.create('care-events', { ...farrier, title: 'Parage', scheduledAt: '2027-02-10T09:00Z' });
  expect(await entries()).toEqual(['2027-02-10T09:00:00Z Parage · Comète']);
  const feed = await fetchFeed();
  expect(feed.headers.get('content-type')).toContain('text/calendar');
  expect(await feed.text()).not.toMatch(/91\.23|Secret/);

  await rider.patch(`/api/horses/${horseId}`, { archiveReason: 'sold' });
  expect(await entries()).toEqual([]);
});

test('a second phone gets the same link, and a withdrawn one is dead for good', async () => {
  const { rider, url, fetchFeed } = await ownerWithLink();
  expect((await rider.post('/api/me/calendar-link')).body).toEqual({ url });
  await rider.delete('/api/me/calendar-link');
  expect((await rider.get('/api/me/calendar-link')).body).toEqual({ url: null });
  expect((await rider.post('/api/me/calendar-link')).body.url).not.toBe(url);
  expect((await fetchFeed()).status).toBe(404);
});
