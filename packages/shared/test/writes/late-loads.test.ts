import { expect, test } from 'vitest';
import {
  closed,
  driver,
  edited,
  loadOn,
  material,
  newCompany,
  openShift,
  site,
  vehicle,
  verdict,
} from './company';

const shift = openShift();

test.each([
  ['its site was archived', 'site', edited(site, { status: 'archived' })],
  ['its vehicle was archived', 'vehicle', edited(vehicle, { status: 'archived' })],
  ['its material was archived', 'material', edited(material, { status: 'archived' })],
  ['its shift was closed', 'shift', edited(closed(shift))],
  ['its shift was deleted', 'shift', edited(shift, { deleted: true })],
])('a load logged offline is accepted though %s meanwhile', (_, entity, changed) => {
  const { given, write } = newCompany();
  given('shift', shift);
  given(entity, changed);
  expect(verdict(write(driver, 'load', loadOn(shift)))).toBe('applied');
});
