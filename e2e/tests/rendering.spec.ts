import { addMinutes, DAY_MS, dayOf } from '@earthworks/shared';
import type { Page } from '@playwright/test';
import { field, part, signIn } from '../support/app';
import { midShift, tapKeys } from '../support/cab';
import { companyTime, ZONE } from '../support/company';
import { expect, test } from '../support/fixtures';

interface Fiber {
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
  memoizedProps: { children?: unknown } | null;
}

/** Listens where React's developer tools do, and notes the text of each component that renders. */
async function watchRenders(page: Page): Promise<() => Promise<string[]>> {
  await page.addInitScript(() => {
    const PERFORMED_WORK = 1;
    const rendered: string[] = [];
    const visit = (fiber: Fiber | null): void => {
      for (; fiber; fiber = fiber.sibling) {
        const text = [fiber.memoizedProps?.children].flat()[0];
        if (fiber.flags & PERFORMED_WORK && typeof text === 'string') rendered.push(text);
        if (fiber.child !== fiber.alternate?.child) visit(fiber.child);
      }
    };
    const hook = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_: number, root: { current: Fiber }) => visit(root.current),
    };
    Object.assign(window, { rendered, __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
  return () =>
    page.evaluate(() => [...new Set((window as unknown as { rendered: string[] }).rendered.splice(0))]);
}

test('the clock redraws only itself, and a saved load redraws no earlier row, header or control', async ({
  page,
  server,
  company,
}) => {
  const worker = await company.addMember('worker');
  const startAt = companyTime(dayOf(Date.now() - 3 * DAY_MS, ZONE), '07:00');
  await company.addLoads(worker, await company.addShift(worker, { startAt }), [
    { at: addMinutes(startAt, 5) },
  ]);
  const takeRendered = await watchRenders(page);
  await page.clock.install({ time: addMinutes(startAt, 60) });
  await signIn(page, server, worker.email);
  await expect(part(page, 'running-time')).toHaveText('1:00');
  await expect(part(page, 'load-row')).toHaveCount(1);
  const atStart = await takeRendered();

  await page.clock.fastForward('01:00');
  await expect(part(page, 'running-time')).toHaveText('1:01');
  expect(await takeRendered()).toEqual(['1:01']);

  await part(page, 'load-tile').click();
  await expect(part(page, 'load-row')).toHaveCount(2);
  const afterSave = await takeRendered();
  expect(afterSave).toContain('08:01');
  const unchanged = ['Today', 'Check out', 'North Road Culvert', '07:00', '07:05', 'New load', 'History'];
  expect(atStart).toEqual(expect.arrayContaining(unchanged));
  expect(afterSave.filter((text) => unchanged.includes(text))).toEqual([]);
});

test('a key redraws no other key, and nothing behind the keypad', async ({ page, server, company }) => {
  const takeRendered = await watchRenders(page);
  await midShift({ page, server, company }, [{ ticket: 'T-1' }]);
  await part(page, 'load-tile').tap();
  await tapKeys(page, '1');
  expect(await takeRendered()).toContain('9');

  await tapKeys(page, '8');
  await expect(field(page, 'Quantity')).toHaveValue('18');
  expect((await takeRendered()).filter((text) => !['Quantity', 'Ticket'].includes(text))).toEqual([]);
});
