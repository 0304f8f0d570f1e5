/** Imports point down this list and never up. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['reports'],
  ['domain'],
  ['theme', 'types', 'utils', 'assets'],
].map(layer => layer.map(directory => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down the layer list in docs/architecture.md.',
}));

const nativeImportRestrictions = [
  {
    group: [
      '@react-native-async-storage/async-storage',
      '@react-native-community/datetimepicker',
      '@react-native-documents/picker',
      '@sayem314/react-native-keep-awake',
      'react-native-background-actions',
      'react-native-ble-plx',
      'react-native-fs',
      'react-native-get-random-values',
      'react-native-html-to-pdf',
      'react-native-localize',
      'react-native-permissions',
      'react-native-share',
      'react-native-sound',
      'react-native-zip-archive',
      '**/nativeFiles',
    ],
    allowTypeImports: true,
    message: 'Only a createNative* adapter imports a native library.',
  },
  { group: ['**/createNative*'], message: 'Only index.js reaches the native adapters.' },
];

const iconImportRestriction = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import from lucide-react-native/icons/NAME; the package root adds 1.9 MB.',
};

const storeImportRestriction = {
  group: ['**/hooks/useStores', '**/hooks/useAppStore'],
  importNames: ['useStores', 'useAppStore'],
  message: 'Use a selector hook, or useAction with a function of store/actions/.',
};

const message = 'Hermes does not implement it.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['!.ci', 'build/', 'coverage/', 'test-results/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    curly: 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: './src/components/ui',
            from: './src',
            except: ['./components/ui', './hooks', './theme', './types', './utils'],
            message: 'A ui component uses its props and the theme: no store, service or entity.',
          },
          { target: './src/domain', from: './src/theme', message: 'Rules have no presentation.' },
          {
            target: ['./src', './App.tsx', './ProjectorApp.tsx', './index.js'],
            from: ['./bench', './dev', './e2e', './test'],
            message: 'The phone app imports no development code.',
          },
        ],
      },
    ],
    'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['App.tsx', 'ProjectorApp.tsx', 'src/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: [iconImportRestriction], patterns: nativeImportRestrictions },
        ],
        // Student data must not reach a log or the network.
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...['fetch', 'WebSocket', 'XMLHttpRequest', 'document', 'navigator', 'window'],
          ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({ name, message })),
        ],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'toReversed', 'toSpliced', 'at'].map(property => ({ property, message })),
          { object: 'Object', property: 'groupBy', message },
          { object: 'Map', property: 'groupBy', message },
          { object: 'Intl', property: 'PluralRules', message },
          { object: 'Intl', property: 'RelativeTimeFormat', message },
          { object: 'Intl', property: 'Segmenter', message },
        ],
        'react-native/no-color-literals': 'error',
        'react-native/no-raw-text': [
          'error',
          { skip: ['AppText', 'FieldError', 'SvgText', 'WallText'] },
        ],
        'react-native/no-unused-styles': 'error',
      },
    },
    {
      files: ['src/{components,navigation,screens}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [iconImportRestriction],
            patterns: [...nativeImportRestrictions, storeImportRestriction],
          },
        ],
      },
    },
    {
      files: ['src/services/**/createNative*.{ts,tsx}', 'src/services/nativeFiles.ts'],
      rules: { '@typescript-eslint/no-restricted-imports': 'off' },
    },
    { files: ['test/**/*.{ts,tsx}'], env: { jest: true } },
  ],
};
