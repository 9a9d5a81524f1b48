import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Each layer of src/ may import only the layers after it.
const LAYERS = ['screens', 'components', 'state', 'sync', 'store', 'transfer', 'herd'];

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: [
      './src/App.js',
      './src/device',
      ...LAYERS.slice(0, index).map((name) => `./src/${name}`),
    ],
  })),
  { target: './src/App.js', from: './src/device' },
  { target: './src/device', from: './src', except: ['./device', './herd'] },
  { target: './server', from: './src', except: ['./herd'] },
  { target: ['./src', './index.js'], from: './server' },
  { target: ['./src', './server', './index.js'], from: ['./dev', './test', './bench'] },
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'build/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // These rules parse every dependency, and misread CommonJS default exports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['server/**', 'dev/**', 'test/**', 'bench/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['bench/**'],
    // Only `npm run bench` installs the peers.
    rules: { 'import/no-unresolved': ['error', { ignore: ['pouchdb', 'watermelondb'] }] },
  },
]);
