import { writeGpx } from '@licol/domain/rides/writeGpx';
import { pathFrom, YARD } from '../rides';
import { ANYONE, HIDDEN, MEMBERS, OWNER } from './answers';

export async function rideCalls({ ids, bodies }, friend) {
  const ride = { id: ids.rides, photoId: ids.photos, commentId: ids.comments };
  return {
    calls: [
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
