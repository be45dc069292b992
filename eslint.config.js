const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

/** A directory of src/ may import only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'providers',
  'atoms',
  'tasks',
  'storage',
  'services',
  'api',
  'lib',
  'utils',
];
const FIRST_LAYER_WITHOUT_REACT = LAYERS.indexOf('tasks');

const DEV_CODE_PATTERN = {
  regex: '^(\\.\\.?/)+(dev|test)/',
  message: 'Production code must not import from dev/ or test/.',
};

function createLayerConfig(layer, index) {
  const patterns = [
    DEV_CODE_PATTERN,
    { regex: '^\\.\\./', message: 'Import from another directory with the @/ alias.' },
  ];
  // Screens stay independent of each other, so their own layer is restricted too.
  const restrictedLayers = LAYERS.slice(0, layer === 'screens' ? index + 1 : index);
  if (restrictedLayers.length > 0) {
    patterns.push({
      regex: `^@/(${restrictedLayers.join('|')})/`,
      message: `src/${layer} may import only from the layers below it (see docs/architecture.md).`,
    });
  }
  if (index >= FIRST_LAYER_WITHOUT_REACT && layer !== 'services') {
    patterns.push({ regex: '^(react|jotai)$', message: `src/${layer} runs without React.` });
  }
  return {
    files: [`src/${layer}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'ios/', 'android/', 'src/api/schema.ts']),
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      // tsc and the bundler resolve every import; these rules would parse each dependency again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'src/*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE_PATTERN] }] },
  },
  {
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXOpeningElement:has(> JSXAttribute[name.name='className']) > JSXAttribute[name.name='style'] > * > ArrayExpression",
          message:
            'NativeWind appends className to a style array in place, so a memoized array accumulates classes. Pass one object.',
        },
      ],
    },
  },
  ...LAYERS.map(createLayerConfig),
]);
