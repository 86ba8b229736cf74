const reactNativeConfig = require('@react-native/eslint-config/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

// A layer imports only from the layers after it.
const LAYERS = [
  'App',
  'navigation',
  'features',
  'components',
  'data',
  'api',
  'ui',
  'platform',
  'theme',
  'i18n',
  'routes',
  'domain',
];

const DEVICE_LIBRARY_PATTERN = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@maplibre/maplibre-react-native',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-file-access',
    'react-native-geolocation-service',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-permissions',
    'react-native-sensitive-info',
    'react-native-share',
    '@app/platform/native',
  ],
  message: 'Use PlatformServices outside app/platform/native.',
};

const DEVICE_API_PATH = {
  name: 'react-native',
  importNames: [
    'ActionSheetIOS',
    'Alert',
    'AppState',
    'Linking',
    'PermissionsAndroid',
    'PlatformColor',
    'ToastAndroid',
  ],
  message: DEVICE_LIBRARY_PATTERN.message,
};

function getLayerPatterns(layer) {
  const higherLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  const forbiddenLayers =
    layer === 'features' ? [...higherLayers, 'features'] : higherLayers;
  return [
    {
      group: ['@dev', '@test', ...forbiddenLayers.map(name => `@app/${name}`)],
      message: `app/${layer} imports only from lower layers.`,
    },
    {
      regex: '^\\.\\./\\.\\./',
      message: 'Use the @app alias, which the layer rules check.',
    },
  ];
}

function restrictImports(files, restrictions) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', restrictions] },
  };
}

module.exports = [
  { ignores: ['**/build/', '.data/', 'app/generated/', 'ios/', 'server/'] },
  ...reactNativeConfig,
  ...typescriptEslint.configs.recommended.map(config => ({
    ...config,
    files: ['**/*.mts'],
  })),
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'no-void': ['error', { allowAsStatement: true }],
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^react$', '^react-native$', '^@?\\w'],
            ['^@app/', '^@dev/', '^@test/'],
            ['^\\.'],
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  ...LAYERS.map(layer =>
    restrictImports([`app/${layer}/**/*.{ts,tsx}`, `app/${layer}.{ts,tsx}`], {
      paths: [DEVICE_API_PATH],
      patterns: [...getLayerPatterns(layer), DEVICE_LIBRARY_PATTERN],
    }),
  ),
  restrictImports(['app/platform/native/**/*.{ts,tsx}'], {
    patterns: getLayerPatterns('platform'),
  }),
];
