import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP = ['./src', './App.js', './index.js', './index.web.js'];
const TOOLING = ['./dev', './test', './bench'];
const features = readdirSync(new URL('./server/features', import.meta.url)).filter((name) => !name.includes('.'));

const zones = [
  { target: './domain', from: [...APP, './server', ...TOOLING], message: 'domain/ imports no other folder.' },
  { target: APP, from: ['./server', ...TOOLING], message: 'The app imports only domain/.' },
  { target: './server', from: [...APP, ...TOOLING], message: 'The server imports only domain/.' },
  {
    target: ['./src/screens', './src/components'],
    from: './src/services',
    message: 'Screens reach data through hooks.',
  },
  { target: ['./src/components', './src/hooks'], from: './src/screens', message: 'Shared parts know no screen.' },
  {
    target: ['./src/services/api', './src/services/store', './src/services/sync'],
    from: ['./node_modules/react', './node_modules/react-native'],
    message: 'No React outside device/.',
  },
  ...features.map((feature) => ({
    target: [
      ...features.filter((other) => other !== feature).map((other) => `./server/features/${other}`),
      './server/supplierView',
    ],
    from: `./server/features/${feature}`,
    except: ['./service.js'],
    message: 'A feature is used through its service.',
  })),
];

// Node and browsers have these, so no test would notice one.
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((use) => ({ ...use, message: 'Hermes, which runs the phone app, lacks this.' }));

export default defineConfig([
  globalIgnores(['dist', '**/.expo', '.dev-data', 'test-results', 'playwright-report', 'android', 'ios']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': ['error', { zones }],
      // These read every imported package, which is slow and misjudges CommonJS.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['src/**', 'App.js'], rules: { 'react/jsx-no-literals': 'error' } },
  { files: ['src/**', 'domain/**'], rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] } },
  { files: ['server/**', 'dev/**', 'test/**', 'bench/**', '*.config.*'], languageOptions: { globals: globals.node } },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
]);
