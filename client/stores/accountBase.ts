import type { AxiosInstance } from 'axios';
import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import type { Devices } from '../device/devices';
import type { SavedValues } from './savedValues';
import type { Outbox } from './sync/outbox';

/** What is the same whoever is signed in. */
export interface AppBase {
  devices: Devices;
  serverUrl: string;
  i18n: I18n;
  connection: StoreApi<{ online: boolean }>;
}

export interface AccountBase extends AppBase {
  /** Null for a guest. */
  accountId: string | null;
  token: string | null;
  /** What goes in a table's `account_id`: the account's id, or "guest". */
  ownerKey: string;
  /** Where this account's files go. */
  folder: string;
  api: AxiosInstance;
  saved: SavedValues;
  outbox: Outbox;
  /** Called when the app comes to the front or the signal comes back. */
  onWake(listener: () => unknown): () => void;
  /** Called when this account leaves: at sign-out, after a 401, or when a guest signs in. */
  onStop(listener: () => unknown): void;
}
