import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { standIn } from '@/backend/http-backend';
import { syncNow } from '@/features/sync/sync-service';
import { addRecord } from '@/store/records';
import * as session from '@/store/session';
import { materialDraft, siteDraft, vehicleDraft } from '../sync/support/drafts';
import { appState, phone } from './fake-phone';

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
export const type = async (label, value) => fireEvent.changeText(await screen.findByLabelText(label), value);
export const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
export const open = (path) => act(async () => router.push(path));
export const sync = () => act(() => syncNow());
export const shows = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

/** A picker that is given no zone reads its dials in the phone's, here eight hours behind UTC. */
function turnDials({ mode, timeZoneName, onValueChange }, wantedMode, reading) {
  expect(mode).toBe(wantedMode);
  onValueChange({}, new Date(`${reading}${timeZoneName === 'UTC' ? 'Z' : '-08:00'}`));
}

/** Through each platform's own picker: Android's dialog, or the wheel in a sheet on iOS. */
async function pick(label, mode, reading) {
  await press(new RegExp(`^${label}:`));
  if (Platform.OS === 'android') {
    return act(async () => turnDials(DateTimePickerAndroid.open.mock.lastCall[0], mode, reading));
  }
  await act(async () => turnDials(screen.UNSAFE_getByType(DateTimePicker).props, mode, reading));
  await press('Done');
}
export const pickTime = (label, time) => pick(label, 'time', `2001-01-01T${time}:00`);
export const pickDay = (label, day) => pick(label, 'date', `${day}T00:00:00`);

/** Opens the app signed out, on Monday 16 March 2026 at 07:00 in Helsinki. */
export async function launch() {
  phone.reset();
  appState.currentState = 'active';
  standIn.isUnreachable = false;
  jest.useFakeTimers({ now: new Date('2026-03-16T05:00:00Z') });
  await session.signOut();
  renderRouter('./src/app');
  await screen.findByLabelText('E-mail');
}

let admins = 0;

/** Opens the app on Today as the admin of a new company, with a site, a vehicle and a material. */
export async function launchAtWork(settings = {}) {
  await launch();
  const email = `admin${++admins}@example.com`;
  const registers = {};
  await act(async () => {
    await session.setServerUrl('log.example.com');
    await session.requestCode(email);
    await session.signIn(email, standIn.codeFor(email));
    await session.createCompany({
      name: 'Example Earthworks',
      timeZone: 'Europe/Helsinki',
      defaultUnit: 't',
    });
    session.setCompany(await session.backend().updateCompany(settings));
    for (const [entity, draft] of Object.entries({
      site: siteDraft,
      vehicle: vehicleDraft,
      material: materialDraft,
    })) {
      registers[`${entity}Id`] = (await addRecord(entity, draft())).id;
    }
  });
  await sync();
  const { user } = session.currentMember();
  const log = standIn.logOf(user);
  return { user, registers, log, storedShifts: () => [...log.records.shift.values()] };
}

export async function checkIn() {
  await press('Check in');
  await press('Check in at North Road Culvert');
}

export async function checkOut() {
  await press('Check out');
  await press('Confirm check-out');
  await sync();
}
