import {
  SOCIAL_FAULTS,
  type Session,
  type SignIn,
  type SignInOptions,
  type SignUp,
} from '@licol/domain/account/account';
import type { Language } from '@licol/domain/common/language';
import { InvalidInput } from '@licol/domain/common/validation';
import type { Runtime, Stores } from '../runtime';
import { erasePhoneCopy } from './phoneCopy';

export function accountActions({ setSession, setLanguage }: Runtime, stores: Stores) {
  const { api, devices, i18n, profile, accountId } = stores;
  const enter = async (path: string, body: object) => setSession((await api.post<Session>(path, body)).data);

  return {
    signInOptions: async () => (await api.get<SignInOptions>('/api/auth/options')).data,
    signIn: (credentials: SignIn) => enter('/api/auth/sign-in', credentials),
    signUp: (account: SignUp) => enter('/api/auth/sign-up', account),

    /** The code in the return address is useless without the verifier, which never leaves the app before then. */
    async signInWith(providerId: string) {
      const { authBrowser, system } = devices;
      const verifier = system.newId() + system.newId();
      const challenge = (await authBrowser.sha256(verifier))
        .replaceAll('+', '-')
        .replaceAll('/', '_')
        .replace('=', '');
      const params = { challenge, returnUrl: authBrowser.returnUrl, language: i18n.language };
      const returnedTo = await authBrowser.open(
        api.getUri({ url: `/api/auth/social/${providerId}`, params }),
      );
      if (!returnedTo) return;
      const answer = new URL(returnedTo).searchParams;
      if (answer.has('code')) return enter('/api/auth/exchange', { code: answer.get('code'), verifier });
      const fault = SOCIAL_FAULTS.find((known) => known === answer.get('error')) ?? 'provider_failed';
      if (fault !== 'cancelled') throw new InvalidInput(i18n.t(`account:social.${fault}`));
    },

    async signOut() {
      if (stores.liveShare.active()) await stores.liveShare.stop().then(stores.outbox.wake);
      await setSession(null);
      // With no signal the server is not told. The phone has forgotten the token, which then expires unused.
      api.post('/api/auth/sign-out').catch(() => {});
    },

    requestPasswordReset: (request: { email: string }) => api.post('/api/auth/password-reset', request),
    changePassword: (change: { currentPassword: string; newPassword: string }) =>
      api.post('/api/me/password', change),

    async chooseLanguage(language: Language) {
      await setLanguage(language);
      if (accountId) await profile.change({ language });
    },

    async exportData() {
      await stores.outbox.wake();
      await devices.links.open((await api.post<{ url: string }>('/api/me/export')).data.url);
    },

    async deleteAccount() {
      await api.delete('/api/me');
      await setSession(null);
      await erasePhoneCopy(devices, stores.ownerKey);
    },
  };
}
