import { createRequire } from 'node:module';

interface Commune {
  codeCommune: string;
  nomCommune: string;
}

/** A city's district is taken for the city. */
export function communesOf(postcode: string) {
  const postcodes = createRequire(import.meta.url)('codes-postaux') as { find(postcode: string): Commune[] };
  return postcodes.find(postcode).map(({ codeCommune, nomCommune }) => ({
    code: codeCommune,
    name: nomCommune.replace(/ \d+er? Arrondissement$/, ''),
  }));
}
