// pnpm keeps every package under node_modules/.pnpm, so the presets' own pattern would skip none of them.
const NEEDS_BABEL = [
  '\\.pnpm',
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  'standard-navigation',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/device-mocks.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${NEEDS_BABEL.join('|')}))`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: 2 };
