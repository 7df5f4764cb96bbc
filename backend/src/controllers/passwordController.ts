import { fileURLToPath } from 'node:url';
import { password, passwordChangeSchema, resetRequestSchema } from '@licol/domain/account/account';
import { bilingual } from '@licol/domain/common/language';
import { invalidFields, parseInput } from '@licol/domain/common/validation';
import { hash, verify } from '@node-rs/argon2';
import type { Request, Response } from 'express';
import { bearerToken, memberId } from '../middleware/auth';
import { sharedAllowance } from '../middleware/rateLimits';
import { linkedContactsOf } from '../models/contactLinks';
import { deleteIdentities } from '../models/identities';
import { revokeTickets, TICKET_MINUTES, ticketsFor } from '../models/tickets';
import { findCredentials, findUser, markEmailVerified, setPasswordHash } from '../models/users';
import type { Services } from '../services';
import { resetMail } from '../utils/accountMails';
import { callerAt } from '../utils/callers';
import { found } from '../utils/httpError';
import type { Mailer } from '../utils/mailer';
import { languageOf } from '../utils/request';
import { resetPage } from '../utils/resetPage';

const WRONG_PASSWORD = bilingual('This is not your password.', 'Ce n’est pas votre mot de passe.');
const ASSETS = fileURLToPath(new URL('../../assets', import.meta.url));

export function passwordController(services: Services) {
  const { db, sessions, accountEvents, publicUrl, log } = services;
  const resets = ticketsFor(services, 'passwordReset');
  const changes = sharedAllowance(db, 'password-change', 10, 15);
  const mailsByEmail = sharedAllowance(db, 'reset-email', 5, 60);
  const mailsByAddress = sharedAllowance(db, 'reset-address', 100, 60);

  async function replacePassword(userId: string, newPassword: string, keptToken?: string) {
    await setPasswordHash(db, userId, await hash(newPassword));
    await revokeTickets(services, userId);
    await sessions.endAll(userId, keptToken);
  }

  async function mailLink(mailer: Mailer, email: string) {
    const account = await findCredentials(db, email);
    const user = account && (await findUser(db, account.id));
    if (!user) return;
    const link = `${publicUrl}/reset-password?token=${await resets.issue(user.id, {})}`;
    await mailer.send({
      kind: 'passwordReset',
      to: email,
      ...resetMail(user.language, link, TICKET_MINUTES.passwordReset),
    });
  }

  const sendPage = (
    request: Request,
    response: Response,
    status: number,
    step: Parameters<typeof resetPage>[1],
    fault?: string,
  ) =>
    void response
      .status(status)
      .set('Cache-Control', 'no-store')
      .send(resetPage(languageOf(request), step, fault));

  return {
    async change(request: Request, response: Response) {
      const user = found(await findUser(db, memberId(response)));
      const { currentPassword, newPassword } = parseInput(passwordChangeSchema, request.body);
      await changes.spend(user.id);
      const stored = (await findCredentials(db, user.email))?.passwordHash;
      if (!stored || !(await verify(stored, currentPassword)))
        throw invalidFields({ currentPassword: WRONG_PASSWORD });
      await replacePassword(user.id, newPassword, bearerToken(request));
      response.sendStatus(204);
    },

    async requestReset(request: Request, response: Response) {
      const mailer = found(services.mailer);
      const { email } = parseInput(resetRequestSchema, request.body);
      await mailsByAddress.spend(callerAt(request.ip));
      await mailsByEmail.spend(email);
      // Answered first, so that neither the answer nor its delay tells who has an account.
      response.status(202).json({});
      await mailLink(mailer, email).catch((error: unknown) => log.error({ err: error }, 'reset mail failed'));
    },

    async resetForm(request: Request, response: Response) {
      if (await resets.look(request.query.token)) sendPage(request, response, 200, 'form');
      else sendPage(request, response, 404, 'expired');
    },

    async reset(request: Request, response: Response) {
      const chosen = password.safeParse((request.body as { password?: unknown } | undefined)?.password);
      if (!chosen.success) return sendPage(request, response, 422, 'form', chosen.error.issues[0]?.message);
      const ticket = await resets.redeem(request.query.token);
      if (!ticket) return sendPage(request, response, 404, 'expired');
      const { id: userId, emailConfirmed } = found(await findUser(db, ticket.userId));
      const losesLinks = !emailConfirmed && (await linkedContactsOf(db, userId)).length > 0;
      if (!emailConfirmed) await deleteIdentities(db, userId);
      await replacePassword(userId, chosen.data);
      await accountEvents.emit('passwordReset', { userId, wasConfirmed: !!emailConfirmed });
      // Last, so that a reset which fails halfway still cuts a stranger off when it is done again.
      await markEmailVerified(db, userId);
      sendPage(request, response, 200, losesLinks ? 'reclaimed' : 'done');
    },

    styles: (_request: Request, response: Response) =>
      response.sendFile('reset-password.css', { root: ASSETS }),
  };
}
