import { collectionPath } from '@licol/domain/records/collections';
import { ENTERED } from '../fullAccount';
import { MEMBERS, OWNER } from './answers';

export async function recordCalls({ ids, bodies }) {
  const made = { at: 2, lastContact: { phoneTime: 1, serverTime: 1 } };
  const horse = { collection: 'horses', id: ids.horses, fields: bodies.horses };
  const pushOf = (change) => ({
    phoneId: crypto.randomUUID(),
    turn: 0,
    sentAt: 3,
    edits: [{ editId: crypto.randomUUID(), ...horse, ...change }],
    profile: { action: 'update', fields: { currency: 'EUR' }, made },
  });
  return {
    calls: [
      ['GET /api/sync', MEMBERS],
      ['GET /api/sync', MEMBERS, { query: { phoneId: crypto.randomUUID(), turn: 0 } }],
      ...[
        { action: 'create', implied: ['sex'], made },
        { action: 'update', was: bodies.horses, seen: { name: 1 }, made },
        { action: 'restore', stamps: { '*': 1 }, createdAt: '2020-01-01T00:00Z' },
      ].map((change) => ['POST /api/sync', OWNER, { body: pushOf(change) }]),
      ['GET /api/horses/:id/care-events', OWNER, { params: { id: ids.horses } }],
      ...ENTERED.flatMap((name) => {
        const [path, params, body] = [collectionPath(name), { id: ids[name] }, bodies[name]];
        return [
          [`GET ${path}`, MEMBERS],
          [`GET ${path}/:id`, OWNER, { params }],
          [`PUT ${path}/:id`, OWNER, { params, body }],
          [
            `PUT ${path}`,
            OWNER,
            { body: { items: [{ editId: crypto.randomUUID(), ...params, fields: body }] } },
          ],
          [`PATCH ${path}/:id`, OWNER, { params, body }],
        ];
      }),
    ],
    removals: [
      ...ENTERED.toReversed().map((name) => [
        `DELETE ${collectionPath(name)}/:id`,
        OWNER,
        { params: { id: ids[name] } },
      ]),
    ],
  };
}
