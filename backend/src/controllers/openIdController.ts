import { displayName, email, type SignInOptions, type SocialFault } from '@licol/domain/account/account';
import { bilingual, LANGUAGES, type Language } from '@licol/domain/common/language';
import { parseInput } from '@licol/domain/common/validation';
import type { Request, Response } from 'express';
import * as oidc from 'openid-client';
import { z } from 'zod';
import type { Provider } from '../config/accountSettings';
import { sharedAllowance } from '../middleware/rateLimits';
import { adoptIdentity, findUserIdBy } from '../models/identities';
import { ticketsFor } from '../models/tickets';
import { findUser } from '../models/users';
import type { Services } from '../services';
import { callerAt } from '../utils/callers';
import { found, HttpError } from '../utils/httpError';
import { hashToken } from '../utils/tokens';

const expired = () =>
  new HttpError(
    400,
    'expired',
    bilingual('This sign-in has expired. Start again.', 'Cette connexion a expiré. Recommencez.'),
  );

const exchangeSchema = z.object({ code: z.string().max(100), verifier: z.string().min(43).max(128) });

export function openIdController(services: Services) {
  const { db, settings, sessions, publicUrl, log, mailer } = services;
  const attempts = ticketsFor(services, 'socialAttempt');
  const codes = ticketsFor(services, 'socialCode');
  const starts = sharedAllowance(db, 'social', 300, 15);
  const discovered = new Map<string, oidc.Configuration>();

  const startSchema = z.object({
    returnUrl: z.string().refine((url) => settings.AUTH_RETURN_URLS.includes(url)),
    challenge: z.base64url().length(43),
    language: z.enum(LANGUAGES).default('en'),
  });

  const providerOf = (request: Request) =>
    found(settings.OIDC_PROVIDERS.find(({ id }) => id === request.params.provider));
  const callbackUrl = ({ id }: Provider) => `${publicUrl}/api/auth/social/${id}/callback`;

  async function configurationOf({ id, issuer, clientId, clientSecret }: Provider) {
    // The settings allow plain HTTP for a provider on this machine alone.
    const options = { timeout: 10, execute: issuer.startsWith('http:') ? [oidc.allowInsecureRequests] : [] };
    if (!discovered.has(id))
      discovered.set(id, await oidc.discovery(new URL(issuer), clientId, clientSecret, undefined, options));
    return discovered.get(id)!;
  }

  function signInErrorFor(error: unknown): { error: SocialFault } {
    if (error instanceof oidc.AuthorizationResponseError && error.error === 'access_denied')
      return { error: 'cancelled' };
    log.warn({ err: error }, 'social sign-in failed');
    return { error: 'provider_failed' };
  }

  async function codeFor(
    claims: Record<string, unknown>,
    challenge: string,
    language: Language,
  ): Promise<{ code: string } | { error: SocialFault }> {
    const identity = { issuer: String(claims.iss), subject: String(claims.sub) };
    let userId = await findUserIdBy(db, identity);
    if (!userId) {
      const address = email.safeParse(claims.email).data;
      if (!address) return { error: 'no_email' };
      userId = await adoptIdentity(db, identity, {
        language,
        email: address,
        emailVerified: String(claims.email_verified) === 'true',
        // The name is public, so it is never made from the email.
        displayName: displayName.safeParse(claims.name).data ?? { en: 'Rider', fr: 'Cavalier' }[language],
      });
    }
    return userId ? { code: await codes.issue(userId, { challenge }) } : { error: 'email_in_use' };
  }

  const backTo = (returnUrl: string, outcome: Record<string, string>) =>
    `${returnUrl}?${new URLSearchParams(outcome)}`;

  return {
    options(_request: Request, response: Response) {
      const providers = settings.OIDC_PROVIDERS.map(({ id, name }) => ({ id, name }));
      response.json({ providers, passwordReset: !!mailer } satisfies SignInOptions);
    },

    async start(request: Request, response: Response) {
      const provider = providerOf(request);
      const asked = parseInput(startSchema, request.query);
      await starts.spend(callerAt(request.ip));
      const verifier = oidc.randomPKCECodeVerifier();
      const nonce = oidc.randomNonce();
      try {
        const url = oidc.buildAuthorizationUrl(await configurationOf(provider), {
          nonce,
          state: await attempts.issue(null, { ...asked, providerId: provider.id, verifier, nonce }),
          scope: 'openid email profile',
          redirect_uri: callbackUrl(provider),
          code_challenge: hashToken(verifier),
          code_challenge_method: 'S256',
        });
        response.redirect(url.href);
      } catch (error) {
        response.redirect(backTo(asked.returnUrl, signInErrorFor(error)));
      }
    },

    async callback(request: Request, response: Response) {
      const provider = providerOf(request);
      const attempt = (await attempts.redeem(request.query.state))?.details;
      if (attempt?.providerId !== provider.id) throw expired();
      const answer = new URL(callbackUrl(provider) + new URL(request.originalUrl, publicUrl).search);
      try {
        const configuration = await configurationOf(provider);
        const tokens = await oidc.authorizationCodeGrant(configuration, answer, {
          pkceCodeVerifier: attempt.verifier,
          expectedNonce: attempt.nonce,
          expectedState: String(request.query.state),
        });
        const claims = tokens.claims()!;
        const profile = claims.email
          ? {}
          : await oidc.fetchUserInfo(configuration, tokens.access_token, claims.sub);
        response.redirect(
          backTo(
            attempt.returnUrl,
            await codeFor({ ...profile, ...claims }, attempt.challenge, attempt.language),
          ),
        );
      } catch (error) {
        response.redirect(backTo(attempt.returnUrl, signInErrorFor(error)));
      }
    },

    async exchange(request: Request, response: Response) {
      const { code, verifier } = parseInput(exchangeSchema, request.body);
      const ticket = await codes.redeem(code);
      if (ticket?.details.challenge !== hashToken(verifier)) throw expired();
      response.json({ token: await sessions.open(ticket.userId), user: await findUser(db, ticket.userId) });
    },
  };
}
