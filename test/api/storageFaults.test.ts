import { randomUUID } from 'node:crypto';
import { promises, readdirSync, rmSync, truncateSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { afterAll, afterEach, expect, test } from 'vitest';
import { mediaFolder } from '../../backend/src/utils/mediaFiles';
import { samplePdf } from '../support/heavyInputs';
import { publishRide, samplePhoto } from '../support/rides';
import { startTestServer } from '../support/server';

// A full disk takes a file's first bytes and then fails. A read-only one refuses to remove anything.
const disk = { fault: '' };
const real: any = { ...promises };
const fail = () => Promise.reject(Object.assign(new Error(disk.fault), { code: disk.fault }));
function setFileCalls(calls: object) {
  Object.assign(promises, calls);
  syncBuiltinESMExports();
}
setFileCalls({
  rm: (...given) => (disk.fault === 'EROFS' ? fail() : real.rm(...given)),
  writeFile: (file, ...rest) =>
    disk.fault === 'ENOSPC' ? real.writeFile(file, 'start').then(fail) : real.writeFile(file, ...rest),
  open: async (...given) =>
    Object.assign(await real.open(...given), disk.fault === 'ENOSPC' && { appendFile: fail }),
});
afterAll(() => setFileCalls({ rm: real.rm, writeFile: real.writeFile, open: real.open }));

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
afterEach(() => void (disk.fault = ''));
afterAll(() => server.close());
const { STORAGE_DIR } = server.services.settings;
const allFiles = () =>
  readdirSync(STORAGE_DIR, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);

test('on a full disk an upload says so and leaves nothing, a ride is still saved, and a retry works', async () => {
  const rider = await server.signUp();
  const fields = { id: randomUUID(), kind: 'document' };
  const large = samplePdf(3e6);
  disk.fault = 'ENOSPC';
  for (const file of [samplePdf(1000), large]) {
    const { status, body } = await rider.upload('/api/media', file, fields);
    expect([status, body.error.code]).toEqual([503, 'storage_unavailable']);
  }
  expect(allFiles()).toEqual([]);
  await publishRide(rider);

  disk.fault = '';
  expect((await rider.upload('/api/media', large, fields)).status).toBe(201);
  expect(large.equals((await rider.get(`/api/media/${fields.id}`)).body)).toBe(true);
  await expect.poll(allFiles).toEqual([fields.id]);
});

test('on a read-only disk an account is deleted, and its files go once the disk is mended', async () => {
  const rider = await server.signUp();
  const { mediaId } = (await rider.upload('/api/media', await samplePhoto())).body;
  disk.fault = 'EROFS';
  expect((await rider.delete('/api/me')).status).toBe(204);
  expect(allFiles()).toContain(mediaId);

  disk.fault = '';
  await server.restart();
  await expect.poll(allFiles).not.toContain(mediaId);
});

test('a missing or cut file is named in the export, and uploading it again stores it', async () => {
  const rider = await server.signUp();
  const photo = await samplePhoto();
  const [kept, missing, cut] = [randomUUID(), randomUUID(), randomUUID()];
  for (const id of [missing, cut, kept]) await rider.upload('/api/media', photo, { id });
  rmSync(path.join(mediaFolder(STORAGE_DIR, rider.user.id), missing));
  truncateSync(path.join(mediaFolder(STORAGE_DIR, rider.user.id), cut), 10);

  const { url } = (await rider.post('/api/me/export')).body;
  const files = unzipSync((await server.guest.get(new URL(url).pathname)).body);
  expect(Object.keys(files).filter((name) => name.endsWith('.jpg'))).toEqual([`media/${kept}.jpg`]);

  for (const id of [missing, cut]) {
    expect(String(Buffer.from(files['missing-files.txt']))).toContain(id);
    expect((await rider.get(`/api/media/${id}`)).status).toBe(404);
    expect((await rider.upload('/api/media', photo, { id })).status).toBe(201);
    expect((await rider.get(`/api/media/${id}`)).body).toEqual(Buffer.from(files[`media/${kept}.jpg`]));
  }
});
