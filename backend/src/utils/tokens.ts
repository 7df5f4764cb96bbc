import { hash, randomBytes } from 'node:crypto';

/** 32 characters that are safe in a URL. */
export const randomToken = () => randomBytes(24).toString('base64url');
export const hashToken = (token: string) => hash('sha256', token, 'base64url');
