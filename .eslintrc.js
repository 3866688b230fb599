/** The app's layers. A layer imports only from itself and from later entries. */
const LAYERS = [
  ['App.tsx', 'src/navigation/**/!(types.ts)'],
  ['src/screens/**'],
  ['src/components/**', 'src/hooks/**'],
  ['src/context/**'],
  ['src/theme/**', 'src/i18n/**', 'src/navigation/types.ts'],
  ['src/services/**'],
  ['src/utils/**', 'src/types/**'],
];

const APP_FILES = ['index.js', 'App.tsx', 'src/**'];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map(upperLayer => ({
      target: layer,
      from: upperLayer,
      message: 'A layer must not import an upper layer; see LAYERS.',
    })),
);

const toolingZone = {
  target: APP_FILES,
  from: ['dev', 'e2e', 'scripts', '__tests__'],
  message: 'The app must not import development or test code.',
};

const browserImports = {
  group: ['react-dom', 'react-native-web'],
  message: 'Only dev/ may import browser packages.',
};

const nativeModuleImports = {
  group: [
    '@sayem314/react-native-keep-awake',
    'react-native-device-info',
    'react-native-file-access',
    'react-native-haptic-feedback',
    'react-native-localize',
    'react-native-print',
    'react-native-share',
    'react-native-sound',
    'react-native-vision-camera',
    '**/device/*',
  ],
  message: 'Use the DeviceServices that the entry point passes to App.',
};

// Node and Chromium have these APIs, so no test detects their use.
const HERMES_MESSAGE = 'React Native does not provide this API on Hermes.';
const UNSUPPORTED_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'process',
  'structuredClone',
  'window',
];
const UNSUPPORTED_INTL_CONSTRUCTORS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    '/android/',
    '/coverage/',
    '/ios/',
    '/server/',
    '/src/types/api.generated.ts',
    '/test-results/',
    '/vendor/',
  ],
  rules: {
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: [...layerZones, toolingZone]},
    ],
    'react-hooks/exhaustive-deps': 'error',
  },
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: APP_FILES,
      rules: {
        'import/no-extraneous-dependencies': [
          'error',
          {devDependencies: false},
        ],
        'import/no-nodejs-modules': 'error',
        'no-restricted-imports': [
          'error',
          {patterns: [browserImports, nativeModuleImports]},
        ],
        'no-restricted-globals': [
          'error',
          ...UNSUPPORTED_GLOBALS.map(name => ({name, message: HERMES_MESSAGE})),
        ],
        'no-restricted-properties': [
          'error',
          ...UNSUPPORTED_INTL_CONSTRUCTORS.map(property => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          })),
          ...['formatRange', 'supportedValuesOf', 'toSorted'].map(property => ({
            property,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "BinaryExpression[left.property.name='OS'][right.value='web']",
            message: 'Browser-specific behavior belongs in dev/.',
          },
        ],
      },
    },
    {
      files: ['index.js', 'src/services/device/**'],
      rules: {'no-restricted-imports': ['error', {patterns: [browserImports]}]},
    },
  ],
};
