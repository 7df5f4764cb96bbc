import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import colors from '../../client/constants/colors.json';

const require = createRequire(import.meta.url);
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

// Tailwind takes plain words and a style value in our code for classes. `flex-auto` loses only Yoga's default basis.
const HARMLESS = /^(!?\w+|tabular-nums|flex-auto)$/;

const { stdout: css } = await promisify(execFile)(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
  { cwd: 'client', env: { ...process.env, NATIVEWIND_OS: 'android' } },
);
const { rules } = cssToReactNativeRuntime(css, { ignorePropertyWarningRegex: ['^--tw-'] });

test('a phone understands every class, and none makes NativeWind remount a view', () => {
  const doubtful = Object.keys(rules).filter((name) => {
    const { warnings, variables, animation, container } = rules[name];
    return warnings?.length || variables || animation || container;
  });
  expect(doubtful.filter((name) => !HARMLESS.test(name))).toEqual([]);
});

test('a border colour sets no width', () => {
  const borders = JSON.stringify(Object.keys(colors).map((color) => rules[`border-${color}`]));
  expect(borders).toContain(colors.hairline.toLowerCase());
  expect(borders).not.toContain('Width');
});
