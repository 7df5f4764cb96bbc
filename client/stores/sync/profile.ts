import { profileChangesSchema, type ProfileChanges, type User } from '@licol/domain/account/account';
import { parseInput } from '@licol/domain/common/validation';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { AccountBase } from '../accountBase';

export type Profile = Awaited<ReturnType<typeof createProfile>>;

/** The signed-in rider, with unsent changes laid over. Null for a guest. */
export async function createProfile({ api, outbox, saved }: AccountBase, atSignIn: User | null) {
  let confirmed = (await saved.read<User>('profile')) ?? atSignIn;

  const queue = outbox.channel<ProfileChanges>('profile', {
    lane: 'records',
    async send(changes) {
      const { data } = await api.patch<User>('/api/me', changes);
      return { statements: [saved.statement('profile', data)], apply: () => (confirmed = data) };
    },
  });

  const view = () =>
    confirmed && queue.pending().reduce<User>((user, { payload }) => ({ ...user, ...payload }), confirmed);
  const state = createStore(() => ({ user: view() }));
  function publish() {
    const user = view();
    if (!shallow(user, state.getState().user)) state.setState({ user });
  }
  outbox.state.subscribe(publish);

  return {
    state,
    change: async (changes: ProfileChanges) =>
      void (await queue.add([parseInput(profileChangesSchema, changes)])),
    async refresh() {
      const { data } = await api.get<User>('/api/me');
      await saved.write('profile', data);
      confirmed = data;
      publish();
    },
  };
}
