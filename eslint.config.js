const { defineConfig, globalIgnores } = require('eslint/config');
const universeNative = require('eslint-config-universe/flat/native');
const globals = require('globals');

/** A directory may import only those after it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'database', 'domain'];
const REACT_FREE_DIRECTORIES = ['services', 'database', 'domain', 'documents'];
const OTHER_DIRECTORIES = ['constants', 'contexts', 'documents', 'locales', 'types', 'utils'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const PACKAGE_ROOT_IMPORTS = ['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module. Metro bundles everything that the package root exports.',
}));

const ZOD_4_IMPORTS = ['zod', 'zod/v4', 'zod/mini'].map((name) => ({
  name,
  message: 'Import zod/v3. Metro bundles all locales and JSON Schema converters of Zod 4.',
}));

function restrictImports(files, forbiddenDirectories, extraPatterns = []) {
  const directoryPattern = {
    regex: `^~/(${['dev', 'test', 'e2e', ...forbiddenDirectories].join('|')})(/|$)`,
    message: 'This import goes against the direction described in docs/architecture.md.',
  };
  const relativePattern = { regex: '^\\.\\./(?!global\\.css$)', message: 'Use the ~/ alias.' };
  const paths = [...PACKAGE_ROOT_IMPORTS, ...ZOD_4_IMPORTS];
  const patterns = [directoryPattern, relativePattern, ...extraPatterns];
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

function restrictDirectoryImports(directory) {
  const isReactFree = REACT_FREE_DIRECTORIES.includes(directory);
  const higherLayers = LAYERS.includes(directory)
    ? LAYERS.slice(0, LAYERS.indexOf(directory))
    : ['app'];
  const reactPattern = {
    regex: '^(react|expo|~/(components|contexts|hooks))([-/]|$)',
    message: `${directory}/ also runs in background tasks, without React.`,
  };
  return restrictImports(
    `${directory}/**`,
    ['native', ...higherLayers],
    isReactFree ? [reactPattern] : []
  );
}

function requireAttribute(elementPattern, attributePattern, message) {
  const attribute = `JSXAttribute[name.name=/^(${attributePattern})$/]`;
  return {
    selector: `JSXOpeningElement[name.name=/^(${elementPattern})$/]:not(:has(> ${attribute}, > JSXSpreadAttribute))`,
    message,
  };
}

const productCodeConfig = {
  files: [
    'index.ts',
    ...[...LAYERS, ...OTHER_DIRECTORIES, 'native', 'widgets'].map((name) => `${name}/**`),
  ],
  ignores: TEST_FILES,
  rules: {
    'no-console': 'error',
    'no-restricted-globals': [
      'error',
      '__DEV__',
      'window',
      'document',
      'localStorage',
      'navigator',
    ],
    'no-restricted-properties': [
      'error',
      { object: 'Object', property: 'groupBy', message: 'Hermes does not implement this.' },
    ],
    'no-restricted-syntax': [
      'error',
      requireAttribute(
        'Pressable|Touchable.*',
        'role|accessibilityRole|accessible|aria-hidden',
        'A pressable element needs a role.'
      ),
      requireAttribute(
        'TextInput|Switch',
        'aria-label|accessibilityLabel|aria-labelledby|aria-hidden',
        'An input needs an accessible label.'
      ),
      {
        selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
        message: 'Product code has no browser branch. Pass a stand-in from dev/index.tsx.',
      },
      {
        selector: 'MemberExpression[property.name=/^(toSorted|RelativeTimeFormat|ListFormat)$/]',
        message: 'Hermes does not implement this.',
      },
    ],
  },
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'artifacts',
    'server',
    'types/api.gen.ts',
    'database/migrations',
  ]),
  universeNative,
  {
    settings: { 'import/internal-regex': '^~/' },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'index', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, and the plugin would parse every imported package to repeat it.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { files: ['**/*.{js,jsx}'], languageOptions: { globals: globals.node } },
  {
    files: ['benchmark/**', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.browser },
  },
  productCodeConfig,
  ...[...LAYERS, ...OTHER_DIRECTORIES].map(restrictDirectoryImports),
  restrictImports('{native,widgets}/**', ['app']),
  restrictImports('index.ts', []),
]);
