import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { standIn } from '@/backend/http-backend';
import { texts } from '@/i18n/texts';
import { readSession } from '@/storage/stored-session';
import { addRecord } from '@/store/records';
import { forgetCodeRequest, useSession } from '@/store/session';
import { checkedOut, loadDraft, shiftDraft } from '../sync/support/drafts';
import { checkIn, launch, launchAtWork, open, pickTime, press, shows, sync, type, wait } from './app-driver';
import { CSV } from './fake-office';
import { appState, asyncStorage, phone } from './fake-phone';

async function askForCode(server) {
  await type('E-mail', 'new@example.com');
  await type('Server address', server);
  await press('Send code');
}

describe('a release build', () => {
  beforeEach(launch);
  afterEach(() => void (global.__DEV__ = true));

  test.each([
    ['http://log.example.com', ['ios', 'android']],
    ['192.168.1.20:3000', ['android']],
  ])('given %s says that HTTPS is needed on %j', async (server, platforms) => {
    global.__DEV__ = false;
    await askForCode(server);
    const isRefused = platforms.includes(Platform.OS);
    expect(screen.queryAllByText(/^HTTPS is needed/)).toHaveLength(isRefused ? 1 : 0);
    expect(screen.queryAllByLabelText('Code')).toHaveLength(isRefused ? 0 : 1);
    await act(async () => forgetCodeRequest());
  });
});

describe('the keychain', () => {
  test('alone holds the token, and gives it on a locked phone', async () => {
    await launchAtWork();
    phone.isLocked = true;
    const { token } = await readSession();
    expect(JSON.stringify([...phone.keychain.values()])).toContain(token);
    expect(JSON.stringify(await asyncStorage.multiGet(await asyncStorage.getAllKeys()))).not.toContain(token);
  });

  test('that refuses a write fails the sign-in with a reason', async () => {
    await launch();
    await askForCode('log.example.com');
    phone.isKeychainBroken = true;
    await screen.findByLabelText('Code');
    await type('Code', standIn.codeFor('new@example.com'));
    await press('Sign in');
    await shows(texts.en.errors.storage);
    expect(useSession.getState().status).toBe('signedOut');
    await act(async () => forgetCodeRequest());
  });
});

test('a load that a full disk refuses keeps its form, and is stored once when there is room', async () => {
  const { log } = await launchAtWork();
  await checkIn();
  await press('New load');
  await press('Crushed rock 0–32', 'radio');
  await type('Quantity', '18,5');
  phone.isDiskFull = true;
  await press('Save');
  await shows(texts.en.errors.storage);
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('18,5');

  phone.isDiskFull = false;
  await sync();
  expect(log.records.load.size).toBe(0);
  await wait(2);
  await press('Save');
  await sync();
  expect([...log.records.load.values()]).toMatchObject([{ quantity: 18.5 }]);
});

test('"Forgot to check out?" comes on a return from the background past midnight, and not after Control Centre', async () => {
  const { storedShifts } = await launchAtWork();
  await checkIn();
  jest.setSystemTime(new Date('2026-03-16T22:10:00Z'));
  await act(async () => ['inactive', ...(Platform.OS === 'ios' ? ['active'] : [])].forEach(appState.become));
  await wait(60);
  expect(screen.queryByText('Forgot to check out?')).toBeNull();

  await act(async () => ['background', 'active'].forEach(appState.become));
  await shows('Forgot to check out?');
  await pickTime('End', '15:30');
  await press(/^Finished at 15:30/);
  await sync();
  expect(storedShifts()).toMatchObject([{ endAt: '2026-03-16T13:30:00.000Z', hours: 8.5 }]);
});

test('the office screens open, and an export goes to the share sheet as a file', async () => {
  const { user, registers } = await launchAtWork();
  await act(async () => {
    const start = Date.now() - 4 * 3_600_000;
    const shift = await addRecord('shift', checkedOut(shiftDraft(registers, user.id, start), 180));
    await addRecord('load', loadDraft(registers, shift, start));
  });
  await sync();

  await press('Office', 'tab');
  await press(/^Loads/);
  await screen.findByTestId('load-row');
  phone.isDiskFull = true;
  await press('Export CSV');
  await shows(texts.en.errors.storage);
  phone.isDiskFull = false;
  await wait(1);
  await press('Export CSV');
  await wait(1);
  await press('Export CSV');
  const file = {
    uri: expect.stringMatching(/^file:\/\/\/cache\/loads_.*\.csv$/),
    mimeType: 'text/csv',
    content: CSV,
  };
  expect(phone.shared).toMatchObject([file, file]);

  await open('/office/shifts');
  expect(await screen.findByTestId('shift-row')).toHaveTextContent(/3\.00/);
  await open('/office/billing');
  expect(await screen.findByTestId('billable-hours')).toHaveTextContent(/3\.00/);
  for (const [page, text] of [
    ['registers', 'North Road Culvert'],
    ['team', new RegExp(user.email)],
    ['settings', 'Location tracking'],
  ]) {
    await open(`/office/${page}`);
    await shows(text);
  }
});
