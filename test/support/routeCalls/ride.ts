import { randomUUID } from 'node:crypto';
import { writeGpx } from '@licol/domain/rides/writeGpx';
import { pathFrom, YARD } from '../rides';
import { ANYONE, HIDDEN, MEMBERS, OWNER } from './answers';

export async function rideCalls({ ids, bodies }, friend) {
  const ride = { id: ids.rides, photoId: ids.photos, commentId: ids.comments };
  const copy = {
    ...{ title: 'Sample copy', activity: 'horse', startedAt: '2026-06-01T08:00:00Z' },
    ...{ distanceM: 900, durationS: 540, durationEstimated: false, elevationGainM: 0 },
    stamps: { title: Date.UTC(2099, 0), source: Date.UTC(2099, 0) },
    photos: [{ ...bodies.photos, id: ids.photos }],
    source: { segments: [pathFrom(YARD, [0, 0], [900, 0])], waypoints: [{ ...YARD, name: 'Sample ford' }] },
  };
  return {
    calls: [
      ['GET /api/horse-routes', ANYONE, { query: YARD }],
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
      ['GET /api/rides/:id/source', OWNER, { params: ride }],
      ['PUT /api/rides/:id/copy', OWNER, { params: ride, body: copy }],
      ['POST /api/me/deleted-rides', MEMBERS, { body: { ids: [randomUUID()] } }],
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
    ],
    removals: [
      ...['/like', '/comments/:commentId', '/photos/:photoId', ''].map((part) => [
        `DELETE /api/rides/:id${part}`,
        OWNER,
        { params: ride },
      ]),
    ],
  };
}
