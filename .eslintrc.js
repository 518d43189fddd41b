// A directory in src/ may import only the directories that follow it.
const layers = [
  'platform',
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'styles',
  'utils',
  'domain',
  'config',
];

const testFiles = ['*.test.ts', '*.test.tsx'];

function forbidImports(files, directories) {
  const relativePrefixes = ['./', '../', '../../', '../../../', '../../../../'];
  const patterns = directories.map(directory => ({
    group: relativePrefixes.map(prefix => `${prefix}${directory}/*`),
    caseSensitive: true,
    message: `${files} must not import ${directory}/. See docs/architecture.md.`,
  }));
  return {
    files,
    excludedFiles: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const hermesMessage = 'Hermes lacks this API on at least one platform.';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'test-results/', '!.*.js'],
  rules: { 'react/react-in-jsx-scope': 'off', curly: 'error' },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...testFiles, '*.spec.ts'],
      rules: {
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['src/**', 'App.tsx', 'registerApp.tsx', 'index.js'],
      excludedFiles: testFiles,
      rules: {
        // A logged request or error could contain the API key.
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'crypto',
          'structuredClone',
          'Buffer',
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'DisplayNames',
            'ListFormat',
            'PluralRules',
            'RelativeTimeFormat',
            'Segmenter',
          ].map(property => ({
            object: 'Intl',
            property,
            message: hermesMessage,
          })),
          ...['formatToParts', 'throwIfAborted'].map(property => ({
            property,
            message: hermesMessage,
          })),
          { object: 'AbortSignal', message: hermesMessage },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Property[key.name=/^(notation|signDisplay)$/]',
            message: hermesMessage,
          },
        ],
      },
    },
    forbidImports('./index.js', ['dev', 'test']),
    forbidImports('./registerApp.tsx', ['dev', 'test']),
    forbidImports('./App.tsx', ['dev', 'test', 'src/platform']),
    ...layers.map((layer, index) =>
      forbidImports(`src/${layer}/**`, [
        'dev',
        'test',
        ...layers.slice(0, index),
      ]),
    ),
  ],
};
