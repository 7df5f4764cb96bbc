import { profileChangesSchema, type ProfileChanges, type User } from '@licol/domain/account/account';
import { parseInput } from '@licol/domain/common/validation';
import { updateFor, type Stamps } from '@licol/domain/records/edit';
import { foresee, withSeen, withSeenNow, type Stamped } from '@licol/domain/records/merge';
import { PROFILE_RULES, type ProfileChange, type StampedProfile } from '@licol/domain/records/sync';
import { pick } from 'es-toolkit/object';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { accountApi } from '../../api/account';
import { loggingFailure } from '../../utils/failureLog';
import type { AccountBase } from '../accountBase';
import type { ServerLink } from './serverLink';

export const PROFILE_KEY = 'profile';
const STAMPS_KEY = 'profile.stamps';

export type Profile = Awaited<ReturnType<typeof createProfile>>;

/** The signed-in rider, with unsent changes laid over. Null for a guest. */
export async function createProfile(
  { devices, api, outbox, saved }: Pick<AccountBase, 'devices' | 'api' | 'outbox' | 'saved'>,
  link: ServerLink,
  atSignIn: User | null,
) {
  const stored = await saved.read<User>(PROFILE_KEY);
  // The address is how a new account finds this copy, should the server lose the account.
  if (atSignIn && !stored) await saved.write(PROFILE_KEY, atSignIn).catch(loggingFailure('profile.keep'));
  let user = stored ?? atSignIn;
  let stamps = (await saved.read<Stamps>(STAMPS_KEY)) ?? {};
  const known = (): Stamped => ({ fields: { ...user }, stamps });

  const confirming = (profile: StampedProfile) => ({
    statements: [saved.statement(PROFILE_KEY, profile.user), saved.statement(STAMPS_KEY, profile.stamps)],
    apply: () => ({ user, stamps } = profile),
  });

  const queue = outbox.channel<ProfileChange>('profile', {
    lane: 'records',
    checksServer: true,
    send: async (change) =>
      confirming((await link.push({ profile: withSeen(PROFILE_RULES, known(), change) })).profile!),
  });

  const shown = () =>
    queue.pending().reduce((before, { payload }) => foresee(PROFILE_RULES, before, payload), known()).fields;
  const view = (): User | null => user && { ...user, ...shown() };
  const state = createStore(() => ({ user: view() }));
  function publish() {
    const next = view();
    if (!shallow(next, state.getState().user)) state.setState({ user: next });
  }
  queue.onPendingChange(publish);

  async function take(profile: StampedProfile) {
    const { statements, apply } = confirming(profile);
    await devices.database.write(statements);
    apply();
    publish();
  }

  return {
    state,
    take,
    async change(changes: ProfileChanges) {
      const fields = parseInput(profileChangesSchema, changes);
      const update = updateFor(PROFILE_RULES, shown(), { fields, made: link.madeNow() });
      const unsent = queue.pending().map(({ payload }) => payload);
      if (update) await queue.add([withSeenNow(PROFILE_RULES, known(), update, unsent)]);
    },
    /** Fetches what the server alone decides, such as whether the address is confirmed. */
    async refresh() {
      const fetched = await accountApi(api).me();
      await take({ user: { ...fetched, ...pick(known().fields, PROFILE_RULES.fields) }, stamps });
    },
    sendAgain: () =>
      queue.add([{ action: 'restore', fields: pick(known().fields, PROFILE_RULES.fields), stamps }], {
        first: true,
      }),
  };
}
