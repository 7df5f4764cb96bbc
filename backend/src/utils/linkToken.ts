import { randomBytes } from 'node:crypto';

/** For a link that people pass on. Hex, because messaging apps cut a final "-" or "_" off an address. */
export const linkToken = () => randomBytes(16).toString('hex');
