import { once } from 'node:events';
import { cp, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { runExpo } from '../../dev/server/expo';

const HERMES_MAGIC = 'c61fbc03c103191f';
// Node and Chromium have these, so no other test would miss them.
const NOT_IN_HERMES =
  /\.toSorted\(|(Object|Map)\.groupBy|Array\.fromAsync|Promise\.withResolvers|\bcrypto\.|Intl\.(RelativeTimeFormat|ListFormat|Segmenter|DisplayNames)|\.(values|keys|entries)\(\)\s*\.(?!next)\w+\(/;

const scratch = await mkdtemp(path.join(tmpdir(), 'licol-build-'));
afterAll(() => rm(scratch, { recursive: true }));

async function expo(cwd: string, ...args: string[]) {
  const env = { NODE_ENV: 'production', CI: '1', LICOL_SERVER_URL: 'https://licol.example' };
  expect((await once(runExpo(args, { cwd, env }), 'exit'))[0]).toBe(0);
}

test('both Hermes bundles build, and hold nothing from dev/ or test/', { timeout: 1_200_000 }, async () => {
  const output = path.resolve('client/dist');
  await expo('client', 'export', '-p', 'android', '-p', 'ios', '--source-maps');
  const { fileMetadata } = JSON.parse(await readFile(path.join(output, 'metadata.json'), 'utf8'));

  for (const os of ['android', 'ios']) {
    const bundlePath = path.join(output, fileMetadata[os].bundle);
    const bundle = await readFile(bundlePath);
    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    expect(bundle.includes('sample.example')).toBe(false);

    const { sources, sourcesContent } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    const ours = sources.filter((source) => !source.includes('node_modules'));
    expect(ours).toContainEqual(expect.stringContaining('device/phone/notifications'));
    expect(ours.filter((source) => /(^|\/)(dev|test|backend)\//.test(source))).toEqual([]);
    expect(sources.filter((source) => /leaflet|react-native-web\//.test(source))).toEqual([]);
    expect(ours.filter((source) => NOT_IN_HERMES.test(sourcesContent[sources.indexOf(source)]))).toEqual([]);
  }
});

test('prebuild asks for what the app uses, and not for the microphone or Face ID', async () => {
  await cp('client', scratch, { recursive: true, filter: (source) => !/node_modules|dist/.test(source) });
  await symlink(path.resolve('node_modules'), path.join(scratch, 'node_modules'));
  await expo(scratch, 'prebuild', '--no-install');
  const read = (file: string) => readFile(path.join(scratch, file), 'utf8');

  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  const asked = [...manifest.matchAll(/permission\.(\w+)"\/>/g)].map(([, name]) => name);
  expect(asked).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
    ]),
  );
  expect(asked).not.toContain('RECORD_AUDIO');
  expect(asked).not.toContain('FOREGROUND_SERVICE_MEDIA_PLAYBACK');
  expect(manifest).toContain('android:scheme="licol"');
  expect(manifest).not.toContain('geo.API_KEY');
  expect(await read('android/gradle.properties')).toContain('@notifee/react-native/android/libs');
  expect(await readdir(path.join(scratch, 'android/app/src/main/res/drawable'))).toContain(
    'notification_icon.png',
  );

  const plist = await read('ios/Licol/Info.plist');
  expect(plist).toContain('UIApplicationSceneManifest');
  // A locked iPhone goes on recording, and can sound the fall alarm.
  for (const mode of ['location', 'audio']) expect(plist).toContain(`<string>${mode}</string>`);
  expect(plist).not.toMatch(/NSMicrophoneUsageDescription|NSFaceIDUsageDescription|Allow \$\(PRODUCT_NAME\)/);
  const french = await read('ios/Licol/Supporting/fr.lproj/InfoPlist.strings');
  for (const [key] of plist.matchAll(/NS(?!LocalNetwork)\w+UsageDescription/g)) expect(french).toContain(key);
});
