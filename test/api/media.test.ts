import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { MAX_MEDIA_BYTES } from '@licol/domain/common/media';
import { DAY } from '@licol/domain/common/time';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { cleanUp } from '../../backend/src/cleanUp';
import { mediaFolder } from '../../backend/src/utils/mediaFiles';
import { startTestServer } from '../support/server';
import { sidewaysPhoto } from '../support/sidewaysPhoto';

const server = await startTestServer();
afterAll(() => server.close());
const photo = await sidewaysPhoto();

test('a photo is resized, turned upright and stripped of its metadata', async () => {
  const rider = await server.signUp();
  expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });
  const { mediaId } = (await rider.upload('/api/media', photo)).body;
  const { width, height, exif } = await sharp((await rider.get(`/api/media/${mediaId}`)).body).metadata();
  expect({ width, height, exif }).toEqual({ width: 1024, height: 2048, exif: undefined });
});

test('what is not a photo, or is too large, is refused', async () => {
  const rider = await server.signUp();
  const vast = Buffer.from(photo);
  vast.writeUInt32BE(0x40004000, vast.lastIndexOf(Buffer.from('ffc00011', 'hex')) + 5);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const files = [
    'plain text',
    '',
    svg,
    '%PDF-1.7',
    photo.subarray(0, 2000),
    vast,
    Buffer.alloc(MAX_MEDIA_BYTES + 1),
  ];
  const statuses = await Promise.all(
    files.map(async (file) => (await rider.upload('/api/media', file)).status),
  );
  expect(statuses).toEqual([415, 415, 415, 415, 415, 413, 413]);
});

test('a false PDF is refused as one', async () => {
  const rider = await server.signUp();
  const { status, body } = await rider.upload('/api/media', '<html>Sign in</html>', { kind: 'document' });
  expect([status, body.error.message]).toEqual([415, expect.stringContaining('not a real PDF')]);
});

test('an upload can be repeated, but its id cannot be taken by another account', async () => {
  const [owner, stranger] = await Promise.all([server.signUp(), server.signUp()]);
  const fields = { id: randomUUID(), kind: 'document' };
  for (let times = 0; times < 2; times++)
    expect((await owner.upload('/api/media', '%PDF-1.7', fields)).body).toEqual({ mediaId: fields.id });
  expect((await stranger.upload('/api/media', photo, fields)).status).toBe(404);
  expect(String((await owner.get(`/api/media/${fields.id}`)).body)).toBe('%PDF-1.7');
});

test('clean-up removes expired sessions and the files that nothing has used for a month', async () => {
  const rider = await server.signUp();
  const upload = async () => (await rider.upload('/api/media', photo)).body.mediaId;
  const [portrait, paper] = [await upload(), await upload(), await upload()];
  const horse = await rider.create('horses', {
    name: 'Comète',
    sex: 'mare',
    photoUrl: `/api/media/${portrait}`,
  });
  await rider.create('papers', {
    horseId: horse.id,
    mediaId: paper,
    kind: 'invoice',
    format: 'image',
    title: 'Invoice',
  });
  const cleanIn = (days) => cleanUp({ ...server.services, clock: { now: () => Date.now() + days * DAY } });
  const files = () => readdir(mediaFolder(server.services.settings.STORAGE_DIR, rider.user.id));

  await cleanIn(29);
  expect(await files()).toHaveLength(3);
  await cleanIn(181);
  expect((await files()).sort()).toEqual([portrait, paper].sort());
  expect((await server.services.db.query('SELECT 1 FROM sessions')).rowCount).toBe(0);
});
