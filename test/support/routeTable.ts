import { collectionNames, collectionPath } from '@licol/domain/records/collections';
import { writeGpx } from '@licol/domain/rides/writeGpx';
import { SAMPLE_YARD } from '../../dev/standIns/samplePosition';
import { fullAccount, invitationFrom, linkAndTell } from './fullAccount';
import { pathFrom, samplePhoto, YARD } from './rides';
import { PASSWORD } from './server';

// What a guest, a stranger and the owner get.
const OK = 'ok';
const ANYONE = [OK, OK, OK];
const MEMBERS = [401, OK, OK];
const OWNER = [401, 404, OK];
const HIDDEN = [404, 404, OK];
const NOBODY = [404, 404, 404];

/** A valid call to every route, aimed at one owner's things, in an order in which the owner can make them all. */
export async function routeTable(server) {
  const [owner, friend] = [await fullAccount(server), await fullAccount(server)];
  await linkAndTell(friend, owner);
  const { ids, bodies, liveToken, user } = owner;
  const noticeId = (await owner.get('/api/safety-notices')).body.items[0].id;
  const exportToken = (await owner.post('/api/me/export')).body.url.split('/').pop();
  const invitation = { token: await invitationFrom(friend) };
  const ride = { id: ids.rides, photoId: ids.photos, commentId: ids.comments };
  const live = { id: ids.liveSessions };
  const credentials = { email: user.email, password: PASSWORD, displayName: 'Sample' };

  const calls = [
    ['GET /healthz', ANYONE],
    ['GET /tiles/:z/:x/:y.png', ANYONE, { params: { z: 3, x: 4, y: 2 } }],
    ['GET /api/loops', ANYONE, { query: { ...SAMPLE_YARD, distance: 5000, mode: 'horse' } }],
    ['GET /api/places', ANYONE, { query: { ...SAMPLE_YARD, category: 'vet', radius: 9000, limit: 5 } }],
    ['GET /api/places', ANYONE, { query: { ...SAMPLE_YARD, category: 'paths', radius: 2000, limit: 5 } }],
    ['GET /api/places/search', ANYONE, { query: { q: 'st malo', ...SAMPLE_YARD } }],
    ['GET /api/map-data', ANYONE],

    ['GET /api/sync', MEMBERS],
    ['GET /api/horses/:id/care-events', OWNER, { params: { id: ids.horses } }],
    ['POST /api/care-events/import', [401, 422, OK], { csv: 'horse,type,date\nComète,vet,2026-05-04\n' }],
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
    ['POST /api/media', MEMBERS, { file: await samplePhoto() }],
    ['GET /api/media/:id', HIDDEN, { params: { id: ids.media } }],

    ['GET /api/rides', ANYONE, { query: { ...YARD, radius: 50_000 } }],
    ['GET /api/me/rides', MEMBERS],
    [
      'POST /api/rides/import',
      MEMBERS,
      { file: writeGpx({ title: 'Sample', segments: [pathFrom(YARD, [0, 0], [900, 0])] }) },
    ],
    ['GET /api/rides/:id', HIDDEN, { params: ride }],
    ['GET /api/rides/:id/gpx', HIDDEN, { params: ride }],
    ['GET /api/rides/:id/comments', HIDDEN, { params: ride }],
    ['PUT /api/rides/:id', OWNER, { params: ride, body: bodies.rides }],
    ['PATCH /api/rides/:id', OWNER, { params: ride, body: { title: 'Renamed', horseId: ids.horses } }],
    ['PUT /api/rides/:id/photos/:photoId', OWNER, { params: ride, body: bodies.photos }],
    ['PUT /api/rides/:id/comments/:commentId', OWNER, { params: ride, body: bodies.comments }],
    ['PUT /api/rides/:id/like', OWNER, { params: ride }],
    [
      'POST /api/rides/:id/reports',
      OWNER,
      { params: ride, body: { reason: 'spam', commentId: ids.comments } },
    ],
    ['GET /api/blocks', MEMBERS],
    ['PUT /api/blocks/:id', MEMBERS, { params: { id: friend.user.id } }],
    ['DELETE /api/blocks/:id', MEMBERS, { params: { id: friend.user.id } }],

    ['GET /live', ANYONE],
    ['GET /invite', ANYONE],
    ['GET /viewer/:file', ANYONE, { params: { file: 'live.js' } }],
    ['GET /api/live/:token', ANYONE, { params: { token: liveToken } }],
    ['PUT /api/live-sessions/:id', OWNER, { params: live, body: bodies.liveSessions }],
    ['POST /api/live-sessions/:id/positions', OWNER, { params: live, body: bodies.positions }],
    [
      'POST /api/live-sessions/:id/notices',
      OWNER,
      { params: live, body: { contactIds: [ids.emergencyContacts] } },
    ],
    ['PUT /api/fall-alerts/:id', OWNER, { params: { id: ids.fallAlerts }, body: bodies.fallAlerts }],
    ['GET /api/fall-alerts/:id', OWNER, { params: { id: ids.fallAlerts } }],
    ['GET /api/safety-notices', MEMBERS],
    ['DELETE /api/safety-notices/:id', OWNER, { params: { id: noticeId } }],
    ['GET /api/contact-links', MEMBERS],
    ['DELETE /api/contact-links/:id', OWNER, { params: { id: friend.ids.emergencyContacts } }],
    ['POST /api/emergency-contacts/:id/invitations', OWNER, { params: { id: ids.emergencyContacts } }],
    ['GET /api/invitations/:token', ANYONE, { params: invitation }],
    ['POST /api/invitations/:token/accept', [401, OK, 404], { params: invitation }],

    ['GET /api/me', MEMBERS],
    [
      'PATCH /api/me',
      MEMBERS,
      { body: { displayName: 'Renamed', homeLat: 48, homeLng: 2, currency: 'CHF' } },
    ],
    ['POST /api/me/password', MEMBERS, { body: { currentPassword: PASSWORD, newPassword: PASSWORD } }],
    ['POST /api/me/export', MEMBERS],
    // A change of password has just ended this link.
    ['GET /api/exports/:token', NOBODY, { params: { token: exportToken } }],
    ['GET /api/auth/options', ANYONE],
    ['POST /api/auth/sign-in', ANYONE, { body: credentials }],
    ['POST /api/auth/sign-up', [409, 409, 409], { body: credentials }],
    ['POST /api/auth/password-reset', ANYONE, { body: credentials }],
    [
      'GET /api/auth/social/:provider',
      ANYONE,
      { params: { provider: 'sample' }, query: { returnUrl: 'licol://auth', challenge: 'A'.repeat(43) } },
    ],
    [
      'GET /api/auth/social/:provider/callback',
      [400, 400, 400],
      { params: { provider: 'sample' }, query: { state: 'guess' } },
    ],
    ['POST /api/auth/exchange', [400, 400, 400], { body: { code: 'guess', verifier: 'A'.repeat(43) } }],
    ['GET /reset-password', NOBODY, { query: { token: 'guess' } }],
    ['POST /reset-password', [422, 422, 422], { query: { token: 'guess' } }],
    ['GET /reset-password.css', ANYONE],

    ['DELETE /api/live-sessions/:id', OWNER, { params: live }],
    ...['/like', '/comments/:commentId', '/photos/:photoId', ''].map((part) => [
      `DELETE /api/rides/:id${part}`,
      OWNER,
      { params: ride },
    ]),
    ...collectionNames
      .toReversed()
      .map((name) => [`DELETE ${collectionPath(name)}/:id`, OWNER, { params: { id: ids[name] } }]),
    ['POST /api/auth/sign-out', MEMBERS],
    ['DELETE /api/me', MEMBERS],
  ];
  return { owner, calls: calls.map(([route, answers, input]: any) => ({ route, answers, ...input })) };
}

export function makeCall(client, { route, params, query, body, csv, file }: any) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const pairs = Object.entries(query ?? {}).flatMap(([name, value]) =>
    [value].flat().map((each) => [name, String(each)]),
  );
  const url = `${path}?${new URLSearchParams(pairs)}`;
  if (file !== undefined) return client.upload(url, file);
  return client[method.toLowerCase()](url, csv ?? body, {
    'Content-Type': csv ? 'text/csv' : 'application/json',
  });
}
