import { ANYONE, MEMBERS, OK, OWNER } from './answers';

export async function historyCalls(owner) {
  const token = (await owner.post('/api/me/calendar-link')).body.url.split('/').at(-2);
  return {
    calls: [
      ['POST /api/care-events/import', [401, 422, OK], { csv: 'horse,type,date\nComète,vet,2026-05-04\n' }],
      ['POST /api/imports/:id/undo', OWNER, { params: { id: owner.ids.imports } }],
      ['POST /api/me/calendar-link', MEMBERS, { body: { zone: 'Europe/Paris' } }],
      ['GET /api/me/calendar-link', MEMBERS],
      ['GET /api/calendars/:token/licol.ics', ANYONE, { params: { token } }],
      ['DELETE /api/me/calendar-link', MEMBERS],
    ],
    removals: [],
  };
}
