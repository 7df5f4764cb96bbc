import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

/** Returns a function that writes a file and gives its path. The files go when the test file ends. */
export function scratchFiles() {
  const folder = mkdtempSync(path.join(tmpdir(), 'licol-files-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return (name: string, content: string | Buffer) => {
    writeFileSync(path.join(folder, name), content);
    return path.join(folder, name);
  };
}
