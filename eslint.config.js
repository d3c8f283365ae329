const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const NETWORK_MESSAGE = 'The app has no network code.';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test-support/**', 'tests/**'];
const FEATURES = readdirSync(path.join(__dirname, 'src/features'));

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
  { target: ['./src', './index.ts'], from: ['./dev', './tests', './benchmarks', './scripts'] },
  { target: ['./src', './index.ts'], from: './src/**/test-support/**' },
];

const BANNED_MODULES = [
  ...['lucide-react-native', 'lucide-react-native/icons', 'date-fns'].map((name) => ({
    name,
    allowTypeImports: true,
    message: 'Import by path: the index adds the whole package to the bundle.',
  })),
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
];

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

const UI_PACKAGES = {
  group: ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'],
  message: 'src/domain is pure TypeScript.',
};

const DEVICE_APIS = {
  name: 'react-native',
  importNames: [
    'Alert',
    'AppState',
    'Clipboard',
    'Linking',
    'PermissionsAndroid',
    'Share',
    'ToastAndroid',
    'Vibration',
  ],
  message: 'Only src/adapters imports device APIs. Use a service.',
};

const RAW_COMPONENTS = ['react-native', 'react-native-gesture-handler'].map((name) => ({
  name,
  importNames: [
    'Button',
    'Pressable',
    'Switch',
    'Text',
    'TextInput',
    'TouchableHighlight',
    'TouchableNativeFeedback',
    'TouchableOpacity',
    'TouchableWithoutFeedback',
  ],
  message: 'Use the component from src/ui.',
}));

/** A later entry for the same file replaces an earlier one, so each lists all its restrictions. */
function restrictImports(files, { paths = [], patterns = [] }) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: [...BANNED_MODULES, ...paths], patterns }],
    },
  };
}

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
          message: NETWORK_MESSAGE,
        })),
        ...['document', 'window', 'localStorage', 'navigator', 'process', '__DEV__'].map(
          (name) => ({
            name,
            message: 'src runs on the phone, identically in every build.',
          }),
        ),
        ...['global', 'globalThis'].map((name) => ({
          name,
          message: 'Name the global directly, so that this rule can check it.',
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
        { object: 'Animated', property: 'Text', message: 'Use the component from src/ui.' },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: 'Hermes lacks it.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'What a browser cannot render is a service with a fake.',
        },
        {
          selector: 'ImportExpression',
          message: 'Use a static import, which the import rules can check.',
        },
      ],
    },
  },
  restrictImports(['src/**'], {
    paths: [DEVICE_APIS, ...RAW_COMPONENTS],
    patterns: [DEVICE_PACKAGES],
  }),
  restrictImports(['src/ui/**'], { paths: [DEVICE_APIS], patterns: [DEVICE_PACKAGES] }),
  restrictImports(['src/domain/**'], { patterns: [DEVICE_PACKAGES, UI_PACKAGES] }),
  restrictImports(['src/adapters/**', 'index.ts'], {}),
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
