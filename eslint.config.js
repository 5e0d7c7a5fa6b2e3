const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['features'],
  features: ['ui', 'workflows', 'database', 'domain', 'services'],
  ui: ['services'],
  workflows: ['database', 'domain', 'services'],
  database: ['domain', 'services'],
  domain: [],
  services: ['database', 'domain'],
  adapters: ['services', 'domain'],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS);

const layerZones = LAYERS.map((layer) => ({
  target: `src/${layer}`,
  from: LAYERS.filter((other) => other !== layer && !ALLOWED_IMPORTS[layer].includes(other)).map(
    (other) => `src/${other}`,
  ),
  message: 'See the layers in docs/architecture.md.',
}));

const MISSING_IN_NODE_20 = 'The tests also run on Node 20. Use src/domain/collections/groupBy.';
const MISSING_IN_HERMES = 'Hermes, the JavaScript engine on the phone, does not implement this.';
const missingHermesProperties = [
  { property: 'toSorted' },
  { property: 'getOrInsert' },
  { property: 'getOrInsertComputed' },
  { property: 'formatToParts' },
  { property: 'toBase64' },
  { property: 'toHex' },
  // Kysely compiles it with toSorted.
  { property: 'modifyEnd' },
  { object: 'Uint8Array', property: 'fromHex' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Symbol', property: 'dispose' },
  { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'] },
].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES }));

module.exports = defineConfig([
  globalIgnores(['ios', 'dist', '**/.expo', 'dev/public/sqlite', 'test-results']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      // These rules parse every imported package, and TypeScript reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // dev/metro.config.js copies this import's target when the preview starts.
    files: ['dev/public/sqlite-worker.js'],
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['src', 'index.tsx'], from: ['dev', 'test', 'scripts'] }] },
      ],
      'no-restricted-properties': [
        'error',
        ...missingHermesProperties,
        { object: 'Map', property: 'groupBy', message: MISSING_IN_NODE_20 },
        { object: 'Object', property: 'groupBy', message: MISSING_IN_NODE_20 },
        { object: 'Platform', property: 'OS', message: 'Put platform differences behind a service.' },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'Temporal', message: MISSING_IN_HERMES },
        { name: '__DEV__', message: 'Development code belongs in dev/.' },
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network request.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: MISSING_IN_HERMES },
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: MISSING_IN_HERMES },
        { selector: 'ImportDeclaration[source.value="kysely/migration"]', message: 'Hermes cannot compile it.' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/database/**'],
    rules: {
      'no-restricted-imports': ['error', { name: 'kysely', message: 'SQL belongs in src/database.' }],
    },
  },
]);
