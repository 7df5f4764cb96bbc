import { collectionNames, collectionPath } from '@licol/domain/records/collections';
import { MEMBERS, OWNER } from './answers';

export async function recordCalls({ ids, bodies }) {
  return {
    calls: [
      ['GET /api/sync', MEMBERS],
      ['GET /api/horses/:id/care-events', OWNER, { params: { id: ids.horses } }],
      ...collectionNames.flatMap((name) => {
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
      ...collectionNames
        .toReversed()
        .map((name) => [`DELETE ${collectionPath(name)}/:id`, OWNER, { params: { id: ids[name] } }]),
    ],
  };
}
