import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const ROOMS = ['core', 'app', 'server', 'dev', 'test', 'bench'];

/** Shipped code may import only its own room and core. */
function boundary(room, ...extraPatterns) {
  const closed = ROOMS.filter((other) => other !== room && other !== 'core').join('|');
  const otherRooms = {
    regex: `^(@dawnline/|(\\.\\./)+)(${closed})(/|$)`,
    message: `${room}/ may import no room but core/.`,
  };
  return {
    files: [`${room}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [otherRooms, ...extraPatterns] }] },
  };
}

const appSource = { regex: '^@/', message: '@/ is the app’s own source.' };
const nodeModules = { regex: '^node:', message: 'This code also runs on the phone.' };

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '{app,dev}/{ios,android}', '**/test-results']),
  { files: ['app/**/*.{js,ts,tsx}', 'dev/app/**/*.{ts,tsx}'], extends: [expo] },
  typescript.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // tsc reports these, and in a fraction of the time.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  boundary('core', appSource, nodeModules),
  boundary('server', appSource),
  boundary('app'),
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the clock in.' },
      ],
    },
  },
  {
    files: ['app/src/{features,ui,navigation}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'fetch', message: 'Screens read the device database.' },
      ],
      // Prettier can insert {' '} between elements. React Native rejects it outside a text component.
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > JSXExpressionContainer > Literal[value=' ']",
          message: 'String children must be rendered inside <Text>.',
        },
      ],
    },
  },
  {
    files: [...TESTS, '**/*.{js,cjs,mjs}', '*.config.ts'],
    extends: [typescript.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
