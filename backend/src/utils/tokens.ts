import { hash, randomBytes } from 'node:crypto';

/** 32 characters. Hex, because messaging apps cut a final "-" or "_" off a link. */
export const randomToken = () => randomBytes(16).toString('hex');
export const hashToken = (token: string) => hash('sha256', token, 'base64url');
