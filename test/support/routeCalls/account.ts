import { samplePhoto } from '../rides';
import { PASSWORD } from '../server';
import { ANYONE, HIDDEN, MEMBERS, NOBODY } from './answers';

export async function accountCalls(owner) {
  const { ids, user } = owner;
  const exportToken = (await owner.post('/api/me/export')).body.url.split('/').pop();
  const credentials = { email: user.email, password: PASSWORD, displayName: 'Sample' };
  return {
    calls: [
      ['GET /healthz', ANYONE],
      ['POST /api/media', MEMBERS, { file: await samplePhoto() }],
      ['GET /api/media/:id', HIDDEN, { params: { id: ids.media } }],
      ['GET /api/me', MEMBERS],
      [
        'PATCH /api/me',
        MEMBERS,
        { body: { displayName: 'Renamed', homeLat: 48, homeLng: 2, currency: 'CHF' } },
      ],
      ['POST /api/me/password', MEMBERS, { body: { currentPassword: PASSWORD, newPassword: PASSWORD } }],
      ['POST /api/me/email/code', MEMBERS],
      ['POST /api/me/email/confirm', [401, 422, 422], { body: { code: '12345' } }],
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
    ],
    removals: [
      ['POST /api/auth/sign-out', MEMBERS],
      ['DELETE /api/me', MEMBERS],
    ],
  };
}
