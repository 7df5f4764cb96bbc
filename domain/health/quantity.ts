import { z } from 'zod';
import { decimal } from '../common/fields';

const MAX_QUANTITY = 100_000;
const FRACTION = /^(?:(\d+)\s+)?(\d+)\s*\/\s*([1-9]\d*)$/;
const LEADING_QUANTITY = /^(?:(?:\d+\s+)?\d+\s*\/\s*\d+|\d*\s*[¼½¾]|\d+(?:[.,]\d+)?)/;
const SPELLED: Record<string, string> = { '¼': ' 1/4', '½': ' 1/2', '¾': ' 3/4' };

function readFraction(typed: number | string) {
  if (typeof typed !== 'string') return typed;
  const parts = FRACTION.exec(typed.replace(/[¼½¾]/, (sign) => SPELLED[sign]!).trim());
  return parts ? Number(parts[1] ?? 0) + Number(parts[2]) / Number(parts[3]) : typed;
}

/** A number of tablets or millilitres, which people also write "1/2" or "1½". */
export const quantity = (min: number) => z.preprocess(readFraction, decimal(min, MAX_QUANTITY));

/** The "½" of "½ tablet", to offer as what a dose uses. */
export const quantityIn = (dose: string | null | undefined) => LEADING_QUANTITY.exec(dose ?? '')?.[0] ?? '';

export function isSameQuantity(...typed: [unknown, unknown]) {
  const [a, b] = typed.map((each) => quantity(0).safeParse(each).data);
  return a !== undefined && a === b;
}
