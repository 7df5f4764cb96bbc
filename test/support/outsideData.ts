import path from 'node:path';

export function outsideData(...parts: string[]) {
  const { OUTSIDE_DATA, INIT_CWD = '.' } = process.env;
  if (!OUTSIDE_DATA)
    throw new Error('Set OUTSIDE_DATA to the folder of real data that docs/testing.md describes.');
  return path.resolve(INIT_CWD, OUTSIDE_DATA, ...parts);
}
