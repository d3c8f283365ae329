const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test-support/**', 'tests/**'];
const FEATURES = [
  'camping-guides',
  'contacts',
  'first-aid',
  'help-message',
  'settings',
  'sos',
  'trips',
];

/** The directories of `src` that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['features', 'common', 'ui'],
  features: ['common', 'content', 'database', 'ui', 'services', 'domain'],
  common: ['content', 'database', 'ui', 'services', 'domain'],
  content: ['domain'],
  database: ['services', 'domain'],
  ui: ['services', 'domain'],
  adapters: ['services', 'domain'],
  services: ['domain'],
  domain: [],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
  })),
  { target: './src/*.{ts,tsx}', from: './src/adapters' },
  { target: './dev', from: './src/adapters' },
  { target: ['./src', './index.ts'], from: ['./dev', './tests', './benchmarks'] },
];

const BUNDLE_SIZE_IMPORTS = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by path: the index adds the whole package to the bundle.',
}));

const DEVICE_PACKAGES = {
  group: [
    '@dr.pogodin/*',
    '@op-engineering/*',
    '@react-native-community/datetimepicker',
    'burnt',
    'expo-audio',
    'expo-battery',
    'expo-brightness',
    'expo-camera',
    'expo-clipboard',
    'expo-crypto',
    'expo-file-system',
    'expo-haptics',
    'expo-keep-awake',
    'expo-linking',
    'expo-localization',
    'expo-network',
    'expo-sensors',
    'expo-sms',
    'expo-speech',
    'react-native-get-location',
    'react-native-image-picker',
    'react-native-permissions',
  ],
  message: 'Only src/adapters imports device packages. Use a service.',
};

function restrictImports(reactNativeNames) {
  const reactNativePath = {
    name: 'react-native',
    importNames: reactNativeNames,
    message: 'Use the service or the UI kit component.',
  };
  return {
    'no-restricted-imports': [
      'error',
      { paths: [...BUNDLE_SIZE_IMPORTS, reactNativePath], patterns: [DEVICE_PACKAGES] },
    ],
  };
}

const DEVICE_APIS = ['Alert', 'AppState', 'Linking', 'Share', 'Vibration'];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', '.expo', 'screenshots', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      // Metro resolves images, sounds and JSON through `require`.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|png|wav|webp)$'] }],
      'no-empty': 'error',
      // `tsc` covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app has no network code.',
        })),
        ...['document', 'window', 'localStorage', 'navigator', '__DEV__'].map((name) => ({
          name,
          message: 'src runs on the phone, identically in every build.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'crypto', property: 'randomUUID' },
        ].map((restriction) => ({ ...restriction, message: 'Hermes lacks it.' })),
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: 'Hermes lacks it.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'What a browser cannot render is a service with a fake.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/adapters/**', ...TEST_FILES],
    rules: restrictImports([...DEVICE_APIS, 'Text', 'TextInput', 'Pressable']),
  },
  { files: ['src/ui/**'], ignores: TEST_FILES, rules: restrictImports(DEVICE_APIS) },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
