import { signInSchema, signUpSchema } from '@licol/domain/account/account';
import { bilingual } from '@licol/domain/common/language';
import { parseInput } from '@licol/domain/common/validation';
import { hash, verify } from '@node-rs/argon2';
import type { Request, Response } from 'express';
import { bearerToken } from '../middleware/auth';
import { sharedAllowance } from '../middleware/rateLimits';
import { findCredentials, findUser, insertUser } from '../models/users';
import type { Services } from '../services';
import { callerAt } from '../utils/callers';
import { HttpError } from '../utils/httpError';
import { languageOf } from '../utils/request';
import { randomToken } from '../utils/tokens';

const EMAIL_TAKEN = bilingual('This email already has an account.', 'Cette adresse a déjà un compte.');
const WRONG_CREDENTIALS = bilingual('Wrong email or password.', 'E-mail ou mot de passe incorrect.');

export function authController({ db, sessions }: Services) {
  const signUps = sharedAllowance(db, 'sign-up', 500, 60);
  // One rider's typos lock out neither the rest of the yard nor that rider elsewhere.
  const failuresByEmailAndAddress = sharedAllowance(db, 'sign-in-pair', 10, 15);
  const failuresByEmail = sharedAllowance(db, 'sign-in-email', 100, 15);
  const failuresByAddress = sharedAllowance(db, 'sign-in-address', 300, 15);
  // Checked when the email is unknown, so that the answer takes as long either way.
  const decoyHash = hash(randomToken());

  return {
    async signUp(request: Request, response: Response) {
      const { password, language = languageOf(request), ...profile } = parseInput(signUpSchema, request.body);
      await signUps.spend(callerAt(request.ip));
      const user = await insertUser(db, { ...profile, language, passwordHash: await hash(password) });
      if (!user) throw new HttpError(409, 'email_taken', EMAIL_TAKEN, { fields: { email: EMAIL_TAKEN } });
      response.status(201).json({ token: await sessions.open(user.id), user });
    },

    async signIn(request: Request, response: Response) {
      const { email, password } = parseInput(signInSchema, request.body);
      const address = callerAt(request.ip);
      await failuresByEmailAndAddress.spend(`${email} ${address}`);
      await failuresByAddress.spend(address);
      await failuresByEmail.spend(email);

      const account = await findCredentials(db, email);
      const matches = await verify(account?.passwordHash ?? (await decoyHash), password);
      if (!account || !matches) throw new HttpError(401, 'wrong_credentials', WRONG_CREDENTIALS);

      await Promise.all([
        failuresByEmailAndAddress.reset(`${email} ${address}`),
        failuresByEmail.reset(email),
        failuresByAddress.refund(address),
      ]);
      response.json({ token: await sessions.open(account.id), user: await findUser(db, account.id) });
    },

    async signOut(request: Request, response: Response) {
      await sessions.end(bearerToken(request)!);
      response.sendStatus(204);
    },
  };
}
