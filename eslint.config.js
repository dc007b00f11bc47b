const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/test/**', '**/*.spec.ts'];

const devImports = {
  regex: '(^|/)(dev|e2e|benchmark|test|fakes)/|^@capsule/preview',
  message: 'Production code must not import dev tooling or tests.',
};
const serverImports = {
  regex: '^@capsule/server|/server/src/',
  message: 'The app reaches the server only through HTTP and @capsule/contract.',
};
const mobileImports = {
  regex: '^@capsule/mobile|/mobile/src/',
  message: 'The server must not import the app.',
};
const deviceImports = {
  regex: [
    '/device/',
    '^expo-(application|audio|constants|crypto|file-system|haptics|image-manipulator|localization|location|notifications|secure-store|sharing|splash-screen|system-ui)',
    '^react-native-(mmkv|image-crop-picker)',
    '^@react-native-(community|documents)/',
    '^@sentry/',
  ].join('|'),
  message: 'Only src/device imports device libraries. Use the interface in src/services.',
};
const featureImports = {
  regex: '/features/',
  message: 'Shared modules must not depend on a feature.',
};
const barrelImports = {
  regex: '^(lucide-react-native|date-fns|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import by subpath: the root export adds the whole package to the bundle.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'output', '.dev-data', 'apps/mobile/{android,ios}']),
  { files: ['apps/mobile/**', 'dev/preview/**'], extends: [expoConfig] },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      'no-nested-ternary': 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.png$'] }],
      // A schema and its inferred type share one name.
      '@typescript-eslint/no-redeclare': 'off',
      // TypeScript already checks these.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  restrictImports(['packages/*/src/**'], [devImports, serverImports, mobileImports]),
  restrictImports(['apps/server/src/**'], [devImports, mobileImports]),
  restrictImports(
    ['apps/mobile/src/**'],
    [devImports, serverImports, barrelImports, deviceImports],
  ),
  restrictImports(
    ['apps/mobile/src/{api,components,formatting,services,storage,theme}/**'],
    [devImports, serverImports, barrelImports, deviceImports, featureImports],
  ),
  restrictImports(
    ['apps/mobile/index.tsx', 'apps/mobile/src/device/**'],
    [devImports, serverImports, barrelImports, featureImports],
  ),
]);
