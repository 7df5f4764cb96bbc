import { invitationFrom, linkAndTell } from '../fullAccount';
import { ANYONE, MEMBERS, OK, OWNER } from './answers';

export async function safetyCalls(owner, friend) {
  await linkAndTell(friend, owner);
  const { ids, bodies, liveToken } = owner;
  const noticeId = (await owner.get('/api/safety-notices')).body.items[0].id;
  const invitation = { token: await invitationFrom(friend) };
  const live = { id: ids.liveSessions };
  const route = {
    title: 'Sample route',
    lines: [
      [
        [1.85, 47.55],
        [1.86, 47.56],
      ],
    ],
  };
  const now = new Date().toISOString();
  const late = {
    params: { id: crypto.randomUUID() },
    body: {
      backBy: now,
      seenAt: now,
      sentAt: now,
      revision: 1,
      lat: 48,
      lng: 2,
      sessionId: live.id,
      token: liveToken,
      route,
    },
  };
  await owner.put(`/api/late-alerts/${late.params.id}`, late.body);
  return {
    calls: [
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
      ['PUT /api/late-alerts/:id', OWNER, late],
      ['GET /api/late-alerts/:id', OWNER, { params: late.params }],
      ['GET /api/safety-notices', MEMBERS],
      ['DELETE /api/safety-notices/:id', OWNER, { params: { id: noticeId } }],
      ['GET /api/contact-links', MEMBERS],
      ['DELETE /api/contact-links/:id', OWNER, { params: { id: friend.ids.emergencyContacts } }],
      ['POST /api/emergency-contacts/:id/invitations', OWNER, { params: { id: ids.emergencyContacts } }],
      ['GET /api/invitations/:token', ANYONE, { params: invitation }],
      ['POST /api/invitations/:token/accept', [401, OK, 404], { params: invitation }],
    ],
    removals: [['DELETE /api/live-sessions/:id', OWNER, { params: live }]],
  };
}
