import { onTestFinished, vi } from 'vitest';
import { foundCompany, newEmail, standInServer } from '../sync/support/servers';
import { createPlatform, launchApp } from './app-harness';

/** The app with a driver signed in and synced, under fake timers. */
export async function signedInDriver() {
  const server = standInServer();
  vi.useFakeTimers({ now: server.now() });
  onTestFinished(() => void vi.useRealTimers());
  const { standIn } = server;
  const { office, registers, admin } = await foundCompany(server);
  const driver = await office.invite({ email: newEmail('worker'), role: 'worker' });
  const platform = createPlatform();
  const relaunch = () => launchApp(platform, standIn);
  const app = await relaunch();
  await app.signInAs(driver.email);
  await app.syncNow();
  return {
    app,
    relaunch,
    platform,
    server,
    standIn,
    office,
    registers,
    admin,
    driver,
    log: standIn.logOf(driver),
  };
}

export const wait = (seconds: number) => vi.advanceTimersByTimeAsync(seconds * 1000);
