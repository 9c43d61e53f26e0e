const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const PRODUCT_FILES = ['App.js', 'index.js', '{components,constants,locales,tools}/**/*.js'];

// A directory may import only from the layers after its own.
const LAYERS = [
  ['components'],
  ['tools/hooks'],
  ['tools/actions'],
  ['tools/sync'],
  ['tools/stores'],
  ['tools/api', 'tools/database', 'tools/i18n'],
  ['tools/domain'],
  ['constants'],
];

const layerZones = LAYERS.flatMap((layer, index) =>
  layer.map((target) => ({
    target,
    from: [...LAYERS.slice(0, index + 1).flat(), 'tools/device'].filter((path) => path !== target),
    message: 'Imports run one way, and device adapters arrive through `services`.',
  })),
);

const devZone = {
  target: ['App.js', 'index.js', 'components', 'constants', 'locales', 'tools'],
  from: ['dev', '__tests__', 'e2e', 'benchmarks', 'reliability'],
  message: 'The release must build with this directory deleted.',
};

const UNSUPPORTED_INTL_CLASSES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const USER_TEXT_PROPS =
  '/^(accessibilityHint|accessibilityLabel|aria-label|description|label|message|placeholder|subtitle|title)$/';

module.exports = defineConfig([
  globalIgnores(['server/.venv', 'server/staticfiles', '.local', '**/.expo', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always'],
      'import/default': 'error',
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, devZone] }],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: PRODUCT_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_INTL_CLASSES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes implements only Collator, DateTimeFormat and NumberFormat.',
        })),
        { property: 'toSorted', message: 'Hermes does not implement Array.prototype.toSorted.' },
      ],
    },
  },
  {
    files: ['components/**/*.js'],
    rules: {
      'no-restricted-imports': ['error', 'axios', 'expo-sqlite'],
      'no-restricted-syntax': [
        'error',
        ...[
          'JSXText[value=/[A-Za-z]/]',
          'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
          `JSXAttribute[name.name=${USER_TEXT_PROPS}] > Literal[value=/[A-Za-z]/]`,
        ].map((selector) => ({ selector, message: 'User text belongs in locales/.' })),
      ],
    },
  },
  {
    files: ['tools/{actions,api,database,domain,stores,sync}/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'zustand', message: 'Import zustand/vanilla.' }],
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'This layer runs in Node, without React or Expo.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', '.prettierrc.js', '{__tests__,benchmarks,dev,e2e,reliability}/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/**/*.js'], ...jestPlugin.configs['flat/recommended'] },
]);
