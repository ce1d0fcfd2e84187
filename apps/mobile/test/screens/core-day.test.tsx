import { notificationAsync } from 'expo-haptics';
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { standIn } from '@/backend/http-backend';
import { currentMember } from '@/store/session';
import { pickTime, press, type } from './app-driver';

test('the core day runs from sign-in to check-out, through a spell with no signal', async () => {
  renderRouter('./src/app');
  jest.setSystemTime(new Date('2026-03-16T04:59:00Z'));
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  await type('E-mail', 'admin@example.com');
  await type('Server address', 'log.example.com');
  await press('Send code');
  await screen.findByLabelText('Code');
  await type('Code', standIn.codeFor('admin@example.com'));
  await press('Sign in');
  await type('Company name', 'Example Earthworks');
  await press('Create company');

  for (const [add, label, value] of [
    ['Add site', 'Name', 'North Road Culvert'],
    ['Add vehicle', 'Registration', 'ABC-123'],
    ['Add material', 'Name', 'Crushed rock 0–32'],
  ]) {
    await press(add);
    await type(label, value);
    await press('Save');
  }

  standIn.isUnreachable = true;
  await press('Check in');
  await press('Check in at North Road Culvert');
  await press('New load');
  await press('Crushed rock 0–32', 'radio');
  await type('Quantity', '18,5');
  await press('Save');
  await press('Repeat last');
  await press('Save');
  await press('Done');

  notificationAsync.mockClear();
  await press(/^Save another: 18.5/);
  expect(notificationAsync.mock.calls).toEqual([['success']]);
  expect(await screen.findByTestId('material-total')).toHaveTextContent(/3\s×55.5\st/);

  await press(/^Another quantity/);
  for (const key of '19.55') await press(key);
  await press('Erase');
  await press('Save');
  expect(await screen.findByTestId('material-total')).toHaveTextContent(/4\s×75\st/);

  await press('Check out');
  await pickTime('Start', '07:00');
  await pickTime('End', '15:40');
  await press('30', 'radio');
  expect(screen.getByTestId('shift-hours')).toHaveTextContent('8.25 h');
  await press('Confirm check-out');
  expect(await screen.findByTestId('sync-banner')).toHaveTextContent(/not synced · offline/);

  const { records } = standIn.logOf(currentMember().user);
  expect(records.load.size).toBe(0);
  standIn.isUnreachable = false;
  await act(() => jest.advanceTimersByTimeAsync(5 * 60_000));
  await waitFor(() => expect(screen.queryByTestId('sync-banner')).toBeNull());
  expect([...records.load.values()].map((load) => load.quantity)).toEqual([18.5, 18.5, 18.5, 19.5]);
  expect([...records.shift.values()]).toMatchObject([
    { startAt: '2026-03-16T05:00:00.000Z', endAt: '2026-03-16T13:40:00.000Z', breakMinutes: 30 },
  ]);

  await press('History', 'tab');
  expect(await screen.findByText('Showing everything from Tue 10 Feb')).toBeOnTheScreen();
});
