import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** A server module may import only from the layers before its own. */
const LAYERS = [
  ['company', 'comparison'],
  ['access', 'sales', 'costs', 'inbox'],
  ['figures', 'imports'],
  ['dashboard'],
  ['assistant'],
];

const DEVICE_LIBRARIES = [
  '@react-native-community/netinfo',
  'expo-camera',
  'expo-crypto',
  'expo-device',
  'expo-local-authentication',
  'expo-localization',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-speech',
  'expo-speech-recognition',
  'expo-sqlite',
];

const forbid = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

const layerRules = LAYERS.flatMap((layer, index) =>
  layer.map((name) => ({
    files: [`server/src/modules/${name}/**`],
    ignores: TESTS,
    rules: forbid(
      [
        '@/demo/*',
        ...LAYERS.slice(index)
          .flat()
          .filter((other) => other !== name)
          .flatMap((other) => [`@/modules/${other}/*`, `../${other}/*`]),
      ],
      'Imports between server modules run one way: see docs/architecture.md.',
    ),
  })),
);

export default typescript.config(
  { ignores: ['**/dist/', '**/.*/', 'mobile/ios/', 'mobile/android/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['**/*.js', ...TESTS],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{shared,server,web,mobile}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['{mobile,web}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: ['mobile/services/device/**', ...TESTS],
    rules: forbid(DEVICE_LIBRARIES, 'Device libraries sit behind services/device/.'),
  },
  layerRules,
);
