import { createStore } from 'zustand/vanilla';
import type { Database, Statement } from '../device/storage';
import { oneAtATime } from '../utils/oneAtATime';

export type SavedValues = ReturnType<typeof createSavedValues>;

/** Small JSON values that stay on this phone. */
export function createSavedValues(database: Database, ownerKey: string) {
  const statement = (key: string, value: unknown): Statement => [
    'INSERT OR REPLACE INTO saved_values VALUES (?, ?, ?)',
    ownerKey,
    key,
    JSON.stringify(value),
  ];
  const write = (key: string, value: unknown) => database.write([statement(key, value)]);

  async function read<Value>(key: string): Promise<Value | null> {
    const [saved] = await database.read<{ value: string }>(
      'SELECT value FROM saved_values WHERE account_id = ? AND key = ?',
      ownerKey,
      key,
    );
    return saved ? (JSON.parse(saved.value) as Value) : null;
  }

  /** A zustand store whose `save` reaches the disk before it reaches the screen. */
  async function store<State extends object>(key: string, initial: State) {
    const stored = await read<State>(key);
    const { setState, ...readable } = createStore<State>(() => ({ ...initial, ...stored }));
    const inTurn = oneAtATime();
    const save = (changes: Partial<State> | ((state: State) => Partial<State>)) =>
      inTurn(async () => {
        const state = readable.getState();
        const next = { ...state, ...(typeof changes === 'function' ? changes(state) : changes) };
        await write(key, next);
        setState(next);
      });
    return { ...readable, save };
  }

  return { read, write, statement, store };
}
