import { randomInt } from 'node:crypto';
import { CONFIRMATION_DIGITS, confirmationSchema } from '@licol/domain/account/account';
import { bilingual } from '@licol/domain/common/language';
import { invalidFields, parseInput } from '@licol/domain/common/validation';
import type { Request, Response } from 'express';
import { memberId } from '../middleware/auth';
import { sharedAllowance } from '../middleware/rateLimits';
import { logChanges, writeAsOwner } from '../models/recordChanges';
import { TICKET_MINUTES, ticketsFor } from '../models/tickets';
import { findUser, markEmailVerified } from '../models/users';
import type { Services } from '../services';
import { confirmationMail } from '../utils/accountMails';
import { found, HttpError } from '../utils/httpError';

const TRIES_A_DAY = 15;
const WRONG_CODE = bilingual('This code is wrong or has expired.', 'Ce code est incorrect ou a expiré.');
const NOT_SENT = bilingual(
  'The email could not be sent. Try again later.',
  'L’e-mail n’a pas pu être envoyé. Réessayez plus tard.',
);

/** A code typed in the app, where a link would let the address's owner confirm a stranger's account with one click. */
export function emailConfirmationController(services: Services) {
  const { db, log } = services;
  const codes = ticketsFor(services, 'emailConfirmation');
  const tries = sharedAllowance(db, 'confirmation-tries', TRIES_A_DAY, 24 * 60);

  return {
    async sendCode(_request: Request, response: Response) {
      const mailer = found(services.mailer);
      const { id, email, language } = found(await findUser(db, memberId(response)));
      const code = String(randomInt(10 ** CONFIRMATION_DIGITS)).padStart(CONFIRMATION_DIGITS, '0');
      const mail = confirmationMail(language, code, TICKET_MINUTES.emailConfirmation);
      await mailer.send({ kind: 'confirmation', to: email, ...mail }).catch((err: unknown) => {
        if (err instanceof HttpError) throw err;
        log.error({ err }, 'confirmation mail failed');
        throw new HttpError(503, 'mail_failed', NOT_SENT);
      });
      // Only once it is mailed, or each refused request would add a code that a guess could hit.
      await codes.issue(id, {}, `${id} ${code}`);
      response.sendStatus(204);
    },

    async confirm(request: Request, response: Response) {
      const { code } = parseInput(confirmationSchema, request.body);
      const { id, email, emailConfirmed } = found(await findUser(db, memberId(response)));
      if (!emailConfirmed) {
        await tries.spend(email);
        if (!(await codes.look(`${id} ${code}`))) throw invalidFields({ code: WRONG_CODE });
        await writeAsOwner(db, id, async (write) => {
          await markEmailVerified(write.db, id);
          await logChanges(write, 'profile', [id]);
        });
      }
      response.json(await findUser(db, id));
    },
  };
}
