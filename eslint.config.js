const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const { dependencies } = require('./package.json');

const SHIPPED = ['App.tsx', 'index.tsx', 'src/**/*.{ts,tsx}'];

const OFFLINE = 'Tierline makes no network call.';
const NETWORK = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'WebTransport',
  'RTCPeerConnection',
  'Worker',
  'Image',
  'Audio',
];
const NETWORK_METHODS = [
  'sendBeacon',
  'openURL',
  'downloadFileAsync',
  'downloadAsync',
  'uploadAsync',
  'upload',
  'createUploadTask',
  'createDownloadTask',
];
const OTHER_STORAGE = ['localStorage', 'sessionStorage', 'indexedDB', 'cookie', 'history', 'location'];
const ONE_STORAGE = 'Only the stores write, through the storage that the entry point hands in.';

const folder = (names, message) => ({ regex: `^\\.{1,2}/(.*/)?(${names})(/|$)`, message });

/** A later block replaces an earlier one's list, so each layer restates the shared rules through this. */
function restrictImports(...patterns) {
  const bySubpath = ['@gluestack-ui/themed', '@lucide/icons', '@expo-google-fonts/ibm-plex-sans', 'date-fns'];
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          ...bySubpath.map((name) => ({
            name,
            message: 'Import by subpath: the root import slows start-up.',
          })),
          { name: 'expo/fetch', message: OFFLINE },
          {
            name: 'react-native',
            importNames: ['Linking', 'Image', 'ImageBackground', 'Networking'],
            message: OFFLINE,
          },
        ],
        patterns: [
          folder('dev|test|scripts|bench', 'The release must work without this folder.'),
          {
            regex: `^(?!\\.|(${Object.keys(dependencies).join('|')})(/|$))`,
            message: 'Not a listed runtime dependency.',
          },
          ...patterns,
        ],
      },
    ],
  };
}

const noGluestack = { regex: '^@gluestack', message: 'Only src/components uses gluestack.' };

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'build', '.stryker-tmp'] },
  expo,
  {
    // tsc checks these, and far faster.
    rules: Object.fromEntries(
      ['namespace', 'default', 'no-named-as-default', 'no-named-as-default-member'].map((rule) => [
        `import/${rule}`,
        'off',
      ]),
    ),
  },
  {
    files: ['**/*.js', 'scripts/**', 'bench/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: [...SHIPPED, '{dev,scripts,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: SHIPPED,
    linterOptions: { noInlineConfig: true },
    rules: {
      ...restrictImports(),
      'no-console': 'error',
      'no-eval': 'error',
      'no-new-func': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK.map((name) => ({ name, message: OFFLINE })),
        ...OTHER_STORAGE.map((name) => ({ name, message: ONE_STORAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'window', property: 'open', message: OFFLINE },
        ...[...NETWORK, ...NETWORK_METHODS].map((property) => ({ property, message: OFFLINE })),
        ...OTHER_STORAGE.map((property) => ({ property, message: ONE_STORAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: ':matches(Literal[value=/(https?|wss?):/], TemplateElement[value.raw=/(https?|wss?):/])',
          message: OFFLINE,
        },
        {
          selector:
            ':matches(ImportExpression[source.value!="./laterStacks"], CallExpression[callee.name="require"])',
          message: 'Import statically, where the import rules can see it.',
        },
      ],
    },
  },
  { files: ['src/screens/**'], rules: restrictImports(noGluestack) },
  {
    files: ['src/components/**'],
    rules: restrictImports(folder('services|screens', 'Components take props and raise events.')),
  },
  {
    files: ['src/services/**'],
    rules: restrictImports(noGluestack, folder('components|screens', 'Services draw nothing.')),
  },
  {
    files: ['src/services/stores/patientStore.ts'],
    rules: restrictImports({
      regex: '^(?!zustand$|\\.\\./\\.\\./utils/)',
      message: 'Patient values stay in memory.',
    }),
  },
  {
    files: ['src/utils/**'],
    rules: restrictImports(folder('components|services|screens', 'Utils are pure.'), {
      regex: '^(@?react|@?expo|@gluestack|zustand)',
      message: 'Utils are pure.',
    }),
  },
]);
