import { z } from 'zod';

/** The last versions pulled from the account's own log, and from its feed of other people's horses. */
export interface Cursor {
  own: number;
  shared: number;
}

export const cursorText = z.string().regex(/^\d{1,16}(-\d{1,16})?$/);

export function readCursor(text: string | null | undefined): Cursor {
  const [own = 0, shared = 0] = (text ?? '0').split('-').map(Number);
  return { own, shared };
}

export const writeCursor = ({ own, shared }: Cursor) => (shared ? `${own}-${shared}` : String(own));
