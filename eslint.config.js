import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = ['{apps,packages}/*/src/**/*.{ts,tsx}'];
const ON_HERMES = ['{apps/mobile,packages/domain}/src/**/*.{ts,tsx}'];
const UNIT_TESTS = ['**/*.test.{ts,tsx}'];

/** The subjects that gather others sit on top: those below never import them. */
function onTop(folder, subjects) {
  return subjects.map(subject => ({
    target: `${folder}/!(${subjects.join('|')})/**/*`,
    from: `${folder}/${subject}`,
  }));
}

const ONE_WAY_IMPORTS = [
  { target: 'packages', from: ['apps', 'dev', 'test', 'bench'] },
  { target: 'apps', from: ['dev', 'test', 'bench'] },
  { target: 'apps/server', from: 'apps/mobile' },
  { target: 'apps/mobile', from: 'apps/server' },
  { target: 'apps/server/src/platform', from: 'apps/server/src', except: ['./platform'] },
  {
    target: 'apps/mobile/src/{components,hooks,navigation,services,theme}/**/*',
    from: 'apps/mobile/src/features',
  },
  ...onTop('apps/server/src', ['caseload', 'account', 'admin']),
  ...onTop('apps/mobile/src/features', ['today', 'caseload', 'record']),
];

const message = 'Hermes, the engine on the phone, lacks this.';
const LACKING_IN_HERMES = [
  { property: 'toSorted' },
  ...[
    'Object.groupBy',
    'Map.groupBy',
    'AbortSignal.timeout',
    'crypto.randomUUID',
    'crypto.subtle',
    'Intl.PluralRules',
    'Intl.RelativeTimeFormat',
    'Intl.ListFormat',
    'Intl.Segmenter',
    'Intl.supportedValuesOf',
  ]
    .map(name => name.split('.'))
    .map(([object, property]) => ({ object, property })),
];

export default defineConfig(
  globalIgnores(['dist', '.cache', '.data', 'apps/mobile/{android,ios}']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-restricted-paths': ['error', { zones: ONE_WAY_IMPORTS }],
    },
  },
  {
    files: SOURCE,
    ignores: UNIT_TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
    },
  },
  {
    files: ON_HERMES,
    ignores: UNIT_TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...LACKING_IN_HERMES.map(entry => ({ ...entry, message })),
      ],
      'no-restricted-globals': [
        'error',
        { name: 'structuredClone', message },
        { name: 'TextDecoder', message },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', 'lucide-react-native'].map(name => ({
            name,
            allowTypeImports: true,
            message: 'Import the one module: Metro bundles all that a barrel names.',
          })),
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/features/*/{screens,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.name=/^(fetch|useRead|useWrite|useQuery|useMutation)$/]',
          message: 'Data reaches a screen through a named hook.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/*.config.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
