const fs = require('node:fs');
const path = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const tests = ['**/__tests__/**', '**/*.test.*', '**/*.spec.*'];

/** Each layer may import only those after it. */
const layers = [
  'app',
  'src/navigation',
  'src/screens',
  'src/viewers',
  'src/state',
  'src/container',
  'src/api',
  'src/platform',
  'src/ui',
  'src/lib',
  'src/locales',
  'contract',
];
const tooling = ['bench', 'e2e', 'integration', 'scripts', 'testing'];

const zones = [
  ...layers.flatMap((target, depth) =>
    layers.slice(0, depth).map((from) => ({
      target,
      from,
      // Adapters implement the container's ports, which hold types alone.
      except: target === 'src/platform' && from === 'src/container' ? ['ports.ts'] : [],
    })),
  ),
  { target: ['app', 'src', 'contract'], from: ['backend', ...tooling] },
  { target: 'backend', from: ['app', 'src', ...tooling] },
  { target: 'src/service-worker', from: layers.slice(0, layers.indexOf('src/container')) },
].map((zone) => ({ ...zone, message: 'See the layers in docs/architecture.md.' }));

const contractFolder = path.join(__dirname, 'contract');
const schemaFiles = fs
  .readdirSync(contractFolder)
  .filter((name) => name.endsWith('.ts'))
  .filter((name) =>
    /^import \{.* from 'zod'/m.test(fs.readFileSync(path.join(contractFolder, name), 'utf8')),
  );
const schemaNames = schemaFiles.map((name) => path.basename(name, '.ts')).join('|');

/** @param {string} regex @param {string} message */
const typesOnly = (regex, message) => ({ regex, message, allowTypeImports: true });
/** @param {string} prefix */
const noZod = (prefix) =>
  typesOnly(`^zod|${prefix}(${schemaNames})$`, "zod stays out of the app's bundle: import types.");
/** @param {object[]} patterns */
const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

const colour = '/^#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(\\s*\\d/i';
const noColours = [
  `Literal[value=${colour}]`,
  `TemplateElement[value.raw=${colour}]`,
  ':matches(Property[key.name=/color$/i], JSXAttribute[name.name=/color$|^fill$|^stroke$/i]) > Literal[value=/^(?!transparent|none|currentColor|inherit|url)[a-z]/]',
].map((selector) => ({ selector, message: 'Take colours from the palette.' }));

const label =
  '/^(label|title|text|message|placeholder|alt|aria-label|accessibility(Label|Hint))$|(Label|Title)$/';
const words = 'Literal[value=/[A-Za-z]{2}/]';
const shown = `:matches(JSXElement, JSXFragment, JSXAttribute[name.name=${label}]) > JSXExpressionContainer`;
const noLabels = [
  'JSXText[value=/[A-Za-z]{2}/]',
  `JSXAttribute[name.name=${label}] > ${words}`,
  `${shown} > ${words}`,
  `${shown} > :matches(ConditionalExpression, LogicalExpression) > ${words}`,
  `${shown} > TemplateLiteral > TemplateElement[value.raw=/[A-Za-z]{2}/]`,
  `Property[key.name=${label}] > Literal[value=/^[A-Z][a-z]/]`,
].map((selector) => ({ selector, message: 'Take text from src/locales.' }));

module.exports = defineConfig([
  globalIgnores(['.cache', '.data', '.expo', 'android', 'ios', 'dist', 'coverage', 'test-results']),
  expo,
  {
    settings: {
      'import/resolver': [{ node: { extensions: ['.ts', '.tsx', '.js', '.json'] } }],
      'import/ignore': ['node_modules'],
    },
    // The compiler checks these, and they are the slowest rules.
    rules: Object.fromEntries(
      [
        'export',
        'named',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: tests,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: restrictImports(noZod('/contract/')),
  },
  {
    files: ['contract/**/*.ts'],
    ignores: [...tests, ...schemaFiles.map((name) => `contract/${name}`)],
    rules: restrictImports(noZod('^\\.\\.?/')),
  },
  {
    files: ['src/{navigation,screens,viewers}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: restrictImports(
      noZod('/contract/'),
      typesOnly('\\.\\./(container|api)(/|$)', 'Reach the container through src/state.'),
    ),
  },
  {
    files: ['src/{container,api}/**/*.ts'],
    ignores: tests,
    rules: restrictImports(
      noZod('/contract/'),
      typesOnly('^@?(react|expo)|\\.\\./platform(/|$)', 'The container is given its platform.'),
    ),
  },
  {
    files: ['{app,src/navigation,src/screens,src/viewers,src/ui}/**/*.{ts,tsx}'],
    ignores: [...tests, '**/*palette*.ts'],
    rules: { 'no-restricted-syntax': ['error', ...noColours, ...noLabels] },
  },
  // Only the app's bundle has its environment written in.
  {
    ignores: ['app/**', 'src/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  // Playwright's fixtures take a callback named `use` and may take an empty pattern.
  {
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  // A module factory given to `jest.mock` can only `require`.
  { files: [...tests, 'testing/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
