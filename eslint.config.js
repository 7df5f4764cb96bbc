import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

const refuse = (regex, message, allowTypeImports = false) => ({ regex, message, allowTypeImports });

const UNSHIPPED = refuse('(^|/)(dev|test|bench)/', 'Nothing shipped imports dev/, test/ or bench/.');
const OTHER_SIDE = refuse(
  '\\./(client|backend)/',
  'The client and the backend share domain/ and nothing else.',
);
const NATIVE = refuse(
  '^(expo-(?!(image|font|status-bar)$)|@notifee/|react-native-maps|@react-native-community/)',
  'Native capability libraries belong in client/device/phone/.',
);
const ADAPTERS = refuse('device/phone', 'Only an entry file imports the adapters.');
const SCREENS = refuse('^react(-native)?$|/(app|components|hooks)/', 'Stores run without screens.', true);
const STORES = refuse('/stores/|^axios$', 'Screens and components reach stores through hooks.', true);
const UPWARDS = refuse('/(app|components)/', 'Hooks import only types from screens and components.', true);
const ABOVE_UTILS = refuse('/(app|components|hooks|stores|device|print)/', 'utils/ is the lowest layer.');
const PLATFORM = refuse('^(node:|react|expo|express|pg$)', 'domain/ is pure: it runs on phone and server.');
const MODELS = refuse('/models/', 'Routes call controllers.', true);
const SQL = { ...refuse('config/db$', 'All SQL is in models/.'), importNames: ['row', 'rows'] };

const imports = (files, ...patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [UNSHIPPED, OTHER_SIDE, ...patterns] }],
  },
});

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'storage'] },
  expo,
  {
    // tsc checks what these do, and far faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.cjs', '**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{domain,client,backend,dev}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', 'max-lines': ['error', 300] },
  },
  { files: ['client/locales/**'], rules: { 'max-lines': 'off' } },
  {
    // These run in Node, where Expo's limits on process.env do not hold.
    files: ['{backend,test,bench,dev/server}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['test/native/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  imports(['domain/**/*.ts'], PLATFORM),
  imports(['backend/**/*.ts'], SQL),
  imports(['backend/src/models/**/*.ts']),
  imports(['backend/src/routes/*.ts'], SQL, MODELS),
  imports(['client/**/*.{ts,tsx}'], NATIVE, ADAPTERS),
  imports(['client/{app,components}/**/*.{ts,tsx}'], NATIVE, ADAPTERS, STORES),
  imports(['client/stores/**/*.ts'], NATIVE, ADAPTERS, SCREENS),
  imports(['client/hooks/**/*.ts'], NATIVE, ADAPTERS, UPWARDS),
  imports(['client/utils/**/*.ts'], NATIVE, ABOVE_UTILS),
  imports(['client/index.tsx'], NATIVE),
  imports(['client/device/phone/**/*.{ts,tsx}']),
);
