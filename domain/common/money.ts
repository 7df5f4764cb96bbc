const SYMBOLS = /[\s€$£'’]|eur(os?)?|chf|gbp|usd|cad/gi;
const AMOUNT = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED_AMOUNT = /^(\d{1,3}([.,])\d{3}(?:\2\d{3})*)(?!\2)[.,](\d{1,2})$/;

/** Reads an amount as people type it. "1,200" could be two amounts, so it gives null like any other non-amount. */
export function parseAmount(typed: string): string | null {
  const bare = typed.replace(/(\d)\s*€\s*(\d\d)\s*$/, '$1,$2').replace(SYMBOLS, '');
  const grouped = GROUPED_AMOUNT.exec(bare);
  const match = AMOUNT.exec(grouped ? `${grouped[1]?.replace(/\D/g, '')}.${grouped[3]}` : bare);
  if (!match || !/\d/.test(bare)) return null;
  return `${match[1]?.replace(/^0+/, '') || '0'}.${(match[2] ?? '').padEnd(2, '0')}`;
}

/** Sums are done in whole cents, which are exact. */
export const toCents = (amount: string): number => Math.round(Number(amount) * 100);
export const fromCents = (cents: number): string => (cents / 100).toFixed(2);

/** One of so many equal parts. They add up exactly: the first ones take the odd cents. */
export const partOf = (cents: number, parts: number, index: number) =>
  Math.floor(cents / parts) + (index < cents % parts ? 1 : 0);
