import { SOCIAL_FAULTS, type Session, type SignIn, type SignUp } from '@licol/domain/account/account';
import type { Language } from '@licol/domain/common/language';
import { InvalidInput } from '@licol/domain/common/validation';
import { accountApi } from '../../api/account';
import { loggingFailure } from '../../utils/failureLog';
import type { Runtime, Stores } from '../runtime';
import { carryPhoneCopy, erasePhoneCopy, findEarlierCopy } from './phoneCopy';

export function accountActions(
  { setSession, setLanguage, forgetAccount, feedback, signOuts }: Runtime,
  stores: Pick<
    Stores,
    'api' | 'devices' | 'i18n' | 'profile' | 'accountId' | 'outbox' | 'token' | 'alarms' | 'liveShare'
  >,
) {
  const { devices, i18n, profile, outbox, accountId, token, alarms, liveShare } = stores;
  const api = accountApi(stores.api);

  async function enter(session: Session) {
    const earlierId = await findEarlierCopy(devices.database, session.user);
    if (earlierId) {
      const t = i18n.getFixedT(null, 'account', 'earlierCopy');
      const choice = await feedback.ask({
        icon: 'phone-portrait',
        title: t('title'),
        body: t('body'),
        choices: [
          { answer: 'carry', label: t('carry') },
          { answer: 'erase', label: t('erase'), destructive: true },
        ],
      });
      if (!choice) throw new InvalidInput(t('undecided'));
      if (choice === 'carry') await carryPhoneCopy(devices, earlierId, session.user);
      else await erasePhoneCopy(devices, earlierId);
    }
    await setSession(session);
  }

  return {
    signInOptions: api.signInOptions,
    requestPasswordReset: api.requestPasswordReset,
    changePassword: api.changePassword,
    signIn: (credentials: SignIn) => api.signIn(credentials).then(enter),
    signUp: (account: SignUp) => api.signUp(account).then(enter),

    /** The code in the return address is useless without the verifier, which never leaves the app before then. */
    async signInWith(providerId: string) {
      const { authBrowser, system } = devices;
      const verifier = system.newId() + system.newId();
      const challenge = (await authBrowser.sha256(verifier))
        .replaceAll('+', '-')
        .replaceAll('/', '_')
        .replace('=', '');
      const params = { challenge, returnUrl: authBrowser.returnUrl, language: i18n.language };
      const returnedTo = await authBrowser.open(api.providerUrl(providerId, params));
      if (!returnedTo) return;
      const answer = new URL(returnedTo).searchParams;
      const code = answer.get('code');
      if (code) return enter(await api.exchange({ code, verifier }));
      const fault = SOCIAL_FAULTS.find((known) => known === answer.get('error')) ?? 'provider_failed';
      if (fault !== 'cancelled') throw new InvalidInput(i18n.t(`account:social.${fault}`));
    },

    async signOut() {
      const unsent = { stoppedShareIds: liveShare.stoppedIds(), cancellations: alarms.unsentCancellations() };
      await setSession(null);
      if (token) await signOuts.add({ token, ...unsent }).catch(loggingFailure('account.signOut'));
    },

    async chooseLanguage(language: Language) {
      await setLanguage(language);
      if (accountId) await profile.change({ language });
    },

    async exportData() {
      await outbox.wake();
      await devices.links.open((await api.exportLink()).url);
    },

    deleteAccount: () => api.deleteAccount().then(forgetAccount),
  };
}
