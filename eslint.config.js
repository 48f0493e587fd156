import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const root = import.meta.dirname;
const [APP, SERVER] = ['apps/mobile', 'apps/server/src'];
const SOURCE = [`${APP}/{app,src}/**/*.{ts,tsx}`, `${SERVER}/**/*.ts`, 'packages/*/src/**/*.ts'];

/** From outside, a feature is entered through its index. */
function featureZones(base, outsiders) {
  const names = readdirSync(`${root}/${base}/features`);
  return names.map((name) => ({
    target: [...outsiders, ...names.filter((other) => other !== name).map((other) => `${base}/features/${other}`)],
    from: `${base}/features/${name}`,
    except: ['./index.ts'],
    message: 'Enter a feature through its index.',
  }));
}

const appLayers = ['api', 'auth', 'socket', 'storage', 'i18n', 'theme', 'ui', 'lib'].map(
  (name) => `${APP}/src/${name}`,
);
const zones = [
  { target: 'packages', from: 'apps', message: 'Packages know nothing of the apps.' },
  { target: 'packages/core', from: 'packages/sample-market' },
  { target: APP, from: [SERVER, 'packages/sample-market'], message: 'The app shares only core with the server.' },
  { target: SERVER, from: APP },
  { target: appLayers, from: `${APP}/src/features`, message: 'Shared layers know nothing of features.' },
  { target: `${APP}/app`, from: `${APP}/src/api`, message: 'Routes compose. Features fetch.' },
  {
    target: [`${SERVER}/db`, `${SERVER}/http`],
    from: `${SERVER}/features`,
    message: 'Shared layers know nothing of features.',
  },
  {
    target: `${SERVER}/features`,
    from: [`${SERVER}/cli`, `${SERVER}/jobs`],
    message: 'Commands and jobs call features.',
  },
  ...featureZones(`${APP}/src`, [`${APP}/app`]),
  ...featureZones(SERVER, [`${SERVER}/cli`, `${SERVER}/jobs`]),
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'data',
    'packages/core/src/coastline-rings.js',
    `${APP}/{android,ios}`,
    `${APP}/*-env.d.ts`,
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: SOURCE,
    plugins: { 'import-x': importX },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: [`${root}/tsconfig.json`, `${root}/${APP}/tsconfig.json`],
          noWarnOnMultipleProjects: true,
        }),
      ],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: root, zones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', 250],
    },
  },
  // Drizzle's column builders have types that only inference can write.
  { files: [`${SERVER}/db/schema/*.ts`], rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  {
    files: [`${APP}/{app,src}/**/*.{ts,tsx}`],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'NativeWind drops a style that is a function.',
        },
      ],
    },
  },
  {
    files: [`${APP}/{app,src}/**/*.{ts,tsx}`],
    ignores: [`${APP}/src/api/**`],
    rules: { 'no-restricted-imports': ['error', { name: 'axios', message: 'Only src/api knows the transport.' }] },
  },
  {
    files: [`${APP}/*.js`, `${APP}/test/**`, `${APP}/plugins/**`],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
