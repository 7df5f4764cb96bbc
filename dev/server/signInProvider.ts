import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import express from 'express';
import Provider from 'oidc-provider';
import { listen } from '../../backend/src/startServer';

const HOUR_S = 3600;
const CLIENT_ID = 'licol';

const LOGIN_PAGE = `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Sample ID</title>
<form method="post" style="font: 16px system-ui; display: grid; gap: 12px; max-width: 320px; margin: 48px auto">
  <h1>Sample ID</h1>
  <p>Any address signs in. One that starts with “unverified” counts as not verified.</p>
  <input name="email" aria-label="Email" value="social@sample.example">
  <button>Continue</button>
</form></html>`;

/** A real OpenID Connect provider on this machine. */
export async function startSignInProvider(port = 0) {
  const server = createServer();
  const issuer = `http://localhost:${await listen(server, port, 'localhost')}`;
  const clientSecret = randomUUID();

  function serve(serverUrl: string) {
    const provider = new Provider(issuer, {
      clients: [
        {
          client_id: CLIENT_ID,
          client_secret: clientSecret,
          token_endpoint_auth_method: 'client_secret_post',
          redirect_uris: [`${serverUrl}/api/auth/social/sample/callback`],
        },
      ],
      jwks: {
        keys: [generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' })],
      },
      cookies: { keys: [randomUUID()] },
      claims: { openid: ['sub'], email: ['email', 'email_verified'], profile: ['name'] },
      features: { devInteractions: { enabled: false } },
      ttl: { AccessToken: HOUR_S, Grant: HOUR_S, IdToken: HOUR_S, Interaction: HOUR_S, Session: HOUR_S },
      findAccount: (_context, email) => ({
        accountId: email,
        claims: () => ({
          sub: email,
          email,
          email_verified: !email.startsWith('unverified'),
          name: 'Sample ID rider',
        }),
      }),
    });
    const app = express()
      .get('/interaction/:id', (_request, response) => response.send(LOGIN_PAGE))
      .post('/interaction/:id', express.urlencoded(), async (request, response) => {
        const accountId = (request.body as { email: string }).email;
        const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
        grant.addOIDCScope('openid email profile');
        await provider.interactionFinished(request, response, {
          login: { accountId },
          consent: { grantId: await grant.save() },
        });
      })
      .use(provider.callback());
    server.on('request', app);
  }

  return {
    settings: {
      OIDC_PROVIDERS: JSON.stringify([
        { id: 'sample', name: 'Sample ID', issuer, clientId: CLIENT_ID, clientSecret },
      ]),
    },
    /** Starts answering, once Licol's own address is known. */
    serve,
    close: () => server.close().closeAllConnections(),
  };
}
