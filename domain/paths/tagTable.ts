/** Turns `{meaning: 'value value…'}` into a look-up from a tag's value to its meaning. */
export function tagTable<Meaning extends string>(table: Partial<Record<Meaning, string>>) {
  const entries = Object.entries(table) as [Meaning, string][];
  return new Map<string | undefined, Meaning>(
    entries.flatMap(([meaning, values]) => values.split(' ').map((value) => [value, meaning] as const)),
  );
}
