import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Secrets } from '../storage';

// With the default, a locked iPhone could not read the token to send a position or an alert.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secrets: Secrets = {
  get: (key) => getItemAsync(key, OPTIONS),
  set: (key, value) => setItemAsync(key, value, OPTIONS),
  remove: (key) => deleteItemAsync(key, OPTIONS),
};
