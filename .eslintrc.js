// Libraries with native code. The app reaches them only through src/platform.
const NATIVE_LIBRARIES = [
  '@adrianso/react-native-device-brightness',
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-image-crop-picker',
  'react-native-image-picker',
  'react-native-inappbrowser-reborn',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-pager-view',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-webview',
];

const NATIVE_IMPORTS = {
  group: [...NATIVE_LIBRARIES, '**/platform/native'],
  message: 'Use the capability from usePlatform().',
};
const DEV_IMPORTS = {
  group: ['**/dev/**', 'react-dom', 'react-native-web'],
  message: 'Release code must not depend on dev/ or on the browser preview.',
};
const LUCIDE_ROOT_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the root adds 1.9 MB.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [LUCIDE_ROOT_IMPORT], patterns },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '*.generated.ts',
    'android/',
    'coverage/',
    'dist/',
    'ios/',
    'playwright-report/',
    'server/',
    'test-results/',
  ],
  rules: {
    'max-lines': ['error', 300],
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['App.tsx', '{src,dev,portal/src}/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      rules: {
        ...restrictImports(DEV_IMPORTS, NATIVE_IMPORTS),
        'no-restricted-globals': [
          'error',
          'document',
          'localStorage',
          'navigator',
          'window',
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "BinaryExpression > Literal[value='web']",
            message: 'Hand a fake in from dev/ instead of testing for the web.',
          },
        ],
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['src/platform/native/**/*.{ts,tsx}'],
      rules: restrictImports(DEV_IMPORTS),
    },
    {
      files: ['dev/**', 'e2e/**', 'portal/**'],
      env: { browser: true, node: true },
      rules: { 'react-native/no-inline-styles': 'off' },
    },
    {
      // Playwright fixtures destructure an empty object and call a parameter named `use`.
      files: ['e2e/**'],
      rules: {
        'no-empty-pattern': 'off',
        'react-hooks/rules-of-hooks': 'off',
      },
    },
  ],
};
