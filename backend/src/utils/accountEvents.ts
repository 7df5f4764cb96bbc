interface Events {
  /** By signing out, a new password or the account's deletion. */
  sessionsEnded: { userId: string; tokenHashes: string[] };
  /** Unless the address was confirmed, whoever held the account until now may have been a stranger. */
  passwordReset: { userId: string; wasConfirmed: boolean };
  /** A shared horse changed, and these accounts' open phones should pull. */
  recordsChanged: { userIds: string[] };
}

type Listener<Name extends keyof Events> = (event: Events[Name]) => unknown;

export type AccountEvents = ReturnType<typeof createAccountEvents>;

/** Within this process. The request that caused an event waits for its listeners, and fails if one does. */
export function createAccountEvents() {
  const listeners: { [Name in keyof Events]: Listener<Name>[] } = {
    sessionsEnded: [],
    passwordReset: [],
    recordsChanged: [],
  };
  return {
    on<Name extends keyof Events>(name: Name, listener: Listener<Name>) {
      listeners[name].push(listener);
    },
    async emit<Name extends keyof Events>(name: Name, event: Events[Name]) {
      await Promise.all(listeners[name].map((listener) => listener(event)));
    },
  };
}
