import { z } from 'zod';

export const commaList = z
  .string()
  .default('')
  .transform((list) => list.split(/\s*,\s*/).filter(Boolean));
