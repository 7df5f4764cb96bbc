import { share } from '../sharedHorse';
import { MEMBERS, OK, OWNER } from './answers';

const SERVER_ONLY = [401, 403, 403];

export async function sharingCalls(owner, friend) {
  const { horses: horseId } = owner.ids;
  const horse = { id: horseId };
  const member = await share(owner, friend, horseId, 'partner');
  const note = await friend.create('journal-entries', { ...owner.bodies.journalEntries, mediaId: null });
  await friend.delete(`/api/journal-entries/${note.id}`);
  const [deletion] = (await owner.get('/api/deletions')).body.items;
  const terms = { role: 'carer', lastDay: '2099-01-01', zone: 'Europe/Paris' };
  const invitation = (await owner.post(`/api/horses/${horseId}/invitations`, terms)).body;

  const recordCalls = (path, { id, ...body }, patched) => [
    [`GET ${path}`, MEMBERS],
    [`PUT ${path}`, SERVER_ONLY, { body: { items: [{ editId: id, id, fields: body }] } }],
    [`GET ${path}/:id`, OWNER, { params: { id } }],
    [`PUT ${path}/:id`, SERVER_ONLY, { params: { id }, body }],
    [`PATCH ${path}/:id`, [401, 404, patched], { params: { id }, body: terms }],
  ];
  return {
    calls: [
      [
        'POST /api/horses/:id/invitations',
        OWNER,
        { params: horse, body: { ...terms, otherHorseIds: [horseId] } },
      ],
      [
        'POST /api/horses/:id/hand-overs',
        OWNER,
        { params: horse, body: { notes: true, zone: 'Europe/Paris' } },
      ],
      ['GET /api/horse-invitations', MEMBERS],
      ['DELETE /api/horse-invitations/:id', OWNER, { params: { id: invitation.id } }],
      ...recordCalls('/api/horse-members', { ...member, userId: owner.user.id }, OK),
      ...recordCalls('/api/deletions', deletion, 403),
      ['POST /api/deletions/:id/undo', OWNER, { params: { id: deletion.id } }],
      ['DELETE /api/deletions/:id', OWNER, { params: { id: deletion.id } }],
      ['DELETE /api/horse-members/:id', OWNER, { params: { id: member.id } }],
    ],
    removals: [],
  };
}
