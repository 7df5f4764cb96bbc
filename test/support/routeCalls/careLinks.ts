import { randomUUID } from 'node:crypto';
import { addToDay, dayOf } from '../../../domain/common/time';
import { ANYONE, MEMBERS, OWNER } from './answers';

export async function careLinkCalls(owner) {
  const today = dayOf(Date.now(), 'UTC');
  const { id: horseId } = await owner.create('horses', { name: 'Sample pony', sex: 'mare' });
  const { id: treatmentId } = await owner.create('treatments', {
    horseId,
    product: 'Sample tablet',
    times: ['08:00'],
    firstDay: today,
  });
  const terms = {
    name: 'Sample neighbour',
    horseIds: [horseId],
    firstDay: today,
    lastDay: addToDay(today, { days: 3 }),
    zone: 'UTC',
  };
  const { id, url } = (await owner.post('/api/care-links', terms)).body;
  const params = { token: url.split('#')[1], id: randomUUID() };
  return {
    calls: [
      ['POST /api/care-links', OWNER, { body: terms }],
      ['GET /api/care-links', MEMBERS],
      ['GET /care', ANYONE],
      ['GET /api/care-pages/:token', ANYONE, { params }],
      [
        'PUT /api/care-pages/:token/doses',
        ANYONE,
        { params, body: { treatmentId, day: today, time: '08:00', isGiven: true } },
      ],
      ['PUT /api/care-pages/:token/notes/:id', ANYONE, { params, body: { horseId, notes: 'Sample note' } }],
      ['DELETE /api/care-links/:id', OWNER, { params: { id } }],
    ],
    removals: [],
  };
}
