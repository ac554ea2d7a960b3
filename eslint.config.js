import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';
import { featureImports } from './scripts/feature-imports-rule.mjs';

const app = 'apps/mobile/src';
const server = 'apps/server/src';
const tests = ['**/*.test.*', '**/test/**'];

/** Imports point one way: files in `folder` may not reach the folders named in `banned`. */
const mayNotImport = (folder, banned) => ({
  files: [`${folder}/**`],
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\./)+(${banned.join('|')})(/|$)`,
            message: 'Imports point one way: see docs/architecture.md.',
          },
        ],
        paths: [
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: 'Import icons one by one: the barrel adds megabytes.',
          },
        ],
      },
    ],
  },
});

const screenAreas = readdirSync(new URL(`${app}/screens`, import.meta.url));

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'apps/mobile/android', 'apps/mobile/ios'] },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/mobile/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=' ']`,
          message: 'A phone allows no text outside <Text>, though a browser does.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/test/**', 'apps/mobile/**/*.test.*'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  mayNotImport('packages', ['apps']),
  mayNotImport(`${server}/platform`, ['tools', 'access', 'features', 'demo', 'cli']),
  mayNotImport(`${server}/tools`, ['access', 'features', 'demo', 'cli']),
  mayNotImport(`${server}/access`, ['features', 'demo', 'cli']),
  mayNotImport(`${server}/features`, ['demo', 'cli']),
  {
    files: [`${server}/features/*/**`],
    ignores: tests,
    plugins: { layout: { rules: { 'feature-imports': featureImports } } },
    rules: { 'layout/feature-imports': 'error' },
  },
  mayNotImport(`${app}/{services,stores,utils,theme,locales,config}`, [
    'hooks',
    'components',
    'screens',
    'navigation',
  ]),
  mayNotImport(`${app}/{hooks,components}`, ['screens', 'navigation']),
  mayNotImport(`${app}/navigation`, ['apps']),
  screenAreas.map((area) =>
    mayNotImport(`${app}/screens/${area}`, [
      'navigation',
      'screens',
      ...screenAreas.filter((other) => other !== area),
    ]),
  ),
);
