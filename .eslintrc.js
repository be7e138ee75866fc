/** Top to bottom. A directory may import from its own layer and from the layers below it. */
const LAYERS = [
  ['test'],
  ['dev'],
  ['App.tsx', 'src/startApp.ts'],
  ['src/navigation'],
  ['src/screens'],
  ['src/hooks', 'src/redux'],
  ['src/data'],
  ['src/reports'],
  ['src/drawing'],
  ['src/components'],
  ['src/services'],
  ['src/i18n', 'src/theme', 'src/utils', 'src/types'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', 'i18next'],
  ignorePatterns: ['android', 'ios', 'test-results'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js', '.json']}},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,

          {
            target: LAYERS.flat().filter(path => !['test', 'src/services'].includes(path)),
            from: 'src/services/native',
            message: 'Only index.js imports the native adapters.',
          },
          {
            target: 'src/screens/signOff/customer',
            from: ['src/hooks/useLocale.ts', 'src/hooks/useAction.ts'],
            message: 'Customer-facing code uses the `locale` prop, never the app language.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx,mts}'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'lucide-react-native',
                allowTypeImports: true,
                message: 'The package root adds 3.5 MB to the bundle. Use src/components/icons.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**/*.tsx'],
      rules: {
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'object-properties': {exclude: ['role', 'enterKeyHint', 'submitBehavior']},
            'jsx-attributes': {
              include: ['.*[lL]abel', 'title', 'subtitle', 'text', 'detail', 'hint', 'placeholder'],
            },
          },
        ],
      },
    },
    {
      files: ['dev/**/*.{js,ts,tsx,mts}', 'test/**/*.{js,ts}', '*.config.{js,ts}'],
      env: {node: true, browser: true, es2022: true},
    },
  ],
};
