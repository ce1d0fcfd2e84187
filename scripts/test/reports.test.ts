import { expect, test } from 'vitest';
import { addCounts, countsOfRun, describeCounts } from '../testing/reports';

const jestReport = (numPassedTests, numFailedTests, numTotalTests) => ({
  numPassedTests,
  numFailedTests,
  numTotalTests,
});

test('the runners’ reports add up, and a flaky test is a failed one', () => {
  const playwrightReport = { stats: { expected: 5, unexpected: 1, flaky: 1, skipped: 1 } };
  const total = addCounts(countsOfRun(false, jestReport(10, 2, 15)), countsOfRun(false, playwrightReport));
  expect(describeCounts(total)).toBe('15 passed, 4 failed, 4 skipped');
});

test.each([
  ['passes', true, jestReport(3, 0, 3), '3 passed, 0 failed'],
  ['crashes after its passing tests', false, jestReport(3, 0, 3), '3 passed, 1 failed'],
  ['leaves no report', true, null, '0 passed, 1 failed'],
  ['skips everything', true, jestReport(0, 0, 3), '0 passed, 1 failed, 3 skipped'],
])('a runner that %s', (_, succeeded, report, line) => {
  expect(describeCounts(countsOfRun(succeeded, report))).toBe(line);
});
