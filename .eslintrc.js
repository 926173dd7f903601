const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-ble-plx',
  'react-native-blob-util',
  'react-native-html-to-pdf',
  'react-native-keychain',
  'react-native-nitro-sound',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-udp',
  'react-native-video',
  'react-native-zeroconf',
];

// A layer imports only from the layers listed after it.
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'api',
  'domain',
  'constants',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

const HERMES_MESSAGE = 'Hermes does not provide this API.';

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['/android', '/build', '/coverage', '/ios', '/server'],
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.jsx', '.mjs']}},
    'import/extensions': ['.js', '.jsx', '.mjs'],
    'import/ignore': ['node_modules'],
  },
  rules: {
    curly: 'error',
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {alphabetize: {order: 'asc', caseInsensitive: true}},
    ],
    // The device protocols and the WAV reader work on bit fields.
    'no-bitwise': 'off',
    'no-unused-vars': [
      'error',
      {argsIgnorePattern: '^_', ignoreRestSiblings: true},
    ],
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.mjs'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: {jsx: true},
      },
    },
    {
      files: [
        'bench/**',
        'dev/**',
        'e2e/**',
        'scripts/**',
        'test/**',
        '*.test.*',
        '*.config.*',
      ],
      env: {browser: true, node: true, jest: true},
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-console': 'error',
        'react-native/no-color-literals': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {target: './src', from: ['./bench', './dev', './e2e', './test']},
              {
                target: [
                  './src/*',
                  './src/!(services)/**',
                  './src/services/*',
                  './src/services/!(native)/**',
                ],
                from: './src/services/native',
                message: 'Only index.js imports the native adapters.',
              },
            ],
          },
        ],
        'no-restricted-imports': [
          'error',
          ...NATIVE_LIBRARIES.map(name => ({
            name,
            message: 'Import native libraries in src/services/native/ only.',
          })),
          'react-dom',
          'react-native-web',
        ],
        'no-restricted-globals': [
          'error',
          ...[
            'Buffer',
            'TextDecoder',
            'crypto',
            'document',
            'localStorage',
            'structuredClone',
          ].map(name => ({name, message: HERMES_MESSAGE})),
          {name: 'URL', message: "React Native's URL is not a full parser."},
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: HERMES_MESSAGE},
          {property: 'groupBy', message: HERMES_MESSAGE},
          ...[
            'ListFormat',
            'PluralRules',
            'RelativeTimeFormat',
            'Segmenter',
          ].map(property => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web'], Property[key.name='web']",
            message: 'src/ does not test for the web platform.',
          },
        ],
      },
    },
    {
      files: ['src/**/*.web.*'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {selector: 'Program', message: 'Stand-ins belong in dev/.'},
        ],
      },
    },
    {
      files: ['src/services/native/**'],
      rules: {'no-restricted-imports': 'off'},
    },
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          ...NATIVE_LIBRARIES,
          '@reduxjs/toolkit',
          'react',
          'react-native',
          'react-redux',
        ],
      },
    },
  ],
};
