import { ESLint } from 'eslint';
import tseslint from 'typescript-eslint';
import { describe, expect, test } from 'vitest';
import { ROOT } from '../lib/paths';

// These files do not exist, so no TypeScript project has types for them.
const eslint = new ESLint({ cwd: ROOT, overrideConfig: tseslint.configs.disableTypeChecked });

async function brokenRules(folder, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath: `${folder}/example.ts` });
  return messages.map(({ ruleId }) => ruleId);
}

const app = (folder) => `apps/mobile/src/${folder}`;
const SHARED = 'packages/shared/src';

describe.each([
  [app('app'), ['@/features/loads/x', '@/components/ui'], ['expo-linking', 'expo-secure-store']],
  [
    app('features/loads'),
    ['@/store/x', '@/i18n', '../shifts/x'],
    ['@/app/x', '../../app/x', '@react-native-async-storage/async-storage'],
  ],
  [
    app('components/ui'),
    ['@/theme', '@/i18n/format', 'react-i18next'],
    ['@/features/loads/x', '@/store/x', '../../store/x', '@/backend/x'],
  ],
  [app('store'), ['@/storage/x', '@/backend/x'], ['@/features/sync/x', '@/components/ui', '../../test/x']],
  [app('i18n'), ['@/storage/x'], ['@/features/account/x', '@/store/x']],
  [app('storage'), ['expo-secure-store', '@react-native-async-storage/async-storage'], ['@/store/x']],
  [
    app('backend'),
    ['@earthworks/shared'],
    ['../store/x', '@earthworks/shared/testing', '@earthworks/api/testing'],
  ],
  [app('theme'), ['react-native-svg'], ['@/components/ui']],
  ['apps/api/src/auth', ['../mail/x', '../db/x', '../settings'], ['../integration/x', '../company/x']],
  ['apps/api/src/mail', ['../log'], ['../auth/x', '../../test/x']],
  ['apps/api/src/reports/csv', ['../../sync/x'], ['../../integration/x']],
  [SHARED, ['zod', 'date-fns/getISOWeek', './hours'], ['react', 'drizzle-orm', 'node:fs', 'crypto']],
])('%s', (folder, allowed, barred) => {
  test('imports only what lies below it', async () => {
    for (const source of allowed)
      expect(await brokenRules(folder, `import '${source}';`), source).toEqual([]);
    for (const source of barred) {
      expect(await brokenRules(folder, `import '${source}';`), source).toEqual(['no-restricted-imports']);
    }
  });
});

test.each([
  [app('features/loads'), "export { Alert } from 'react-native';", 'no-restricted-imports'],
  [app('store'), 'localStorage.clear();', 'no-restricted-globals'],
  [SHARED, 'export const sorted = [2, 1].toSorted();', 'no-restricted-properties'],
  [app('store'), 'export const groups = Object.groupBy([], String);', 'no-restricted-properties'],
  [app('store'), 'export const id = crypto.randomUUID();', 'no-restricted-properties'],
  [app('i18n'), "export const rules = new Intl.PluralRules('fi');", 'no-restricted-properties'],
  [app('i18n'), "export const zones = Intl.supportedValuesOf('timeZone');", 'no-restricted-properties'],
  [SHARED, 'export const now = Date.now();', 'no-restricted-syntax'],
  [SHARED, 'export const now = new Date();', 'no-restricted-syntax'],
  ['apps/api/src', 'export function one() { return 1; }', '@typescript-eslint/explicit-function-return-type'],
  [
    app('features/loads'),
    "import { useId } from 'react'; export const id = useId();",
    'react-hooks/rules-of-hooks',
  ],
])('%s may not hold `%s`', async (folder, code, rule) => {
  expect(await brokenRules(folder, code)).toEqual([rule]);
});
