import { addMinutes } from '@earthworks/shared';

const SHIFT_MINUTES = { usual: 480, suggested: 300, early: 20, 'too late': 1000 };

/** Changes for each kind of record. Every value is new, so a value tells whose change it was. */
export function createEdits() {
  let serial = 0;
  const only = (fields: string[], values: object) =>
    Object.fromEntries(fields.map((field) => [field, values[field]]));
  const moved = (instant: string, minutes: number) =>
    `${addMinutes(instant, minutes).slice(0, 20)}${String(serial).padStart(3, '0')}Z`;

  return {
    ofLoad: (fields) =>
      only(fields, { quantity: 20 + ++serial, note: `Note ${serial}`, ticket: `T-${serial}` }),
    ofSite: (fields) => only(fields, { name: `Site ${++serial}`, customerName: `Customer ${serial}` }),
    ofShift: ({ startAt, endAt }, fields) =>
      only(endAt ? fields : fields.filter((field) => field !== 'endAt'), {
        breakMinutes: 1 + (++serial % 239),
        // Later than an early check-out, so that two edits can each be possible and not fit together.
        startAt: moved(startAt, 30),
        endAt: endAt && moved(endAt, -10),
      }),
    checkOut: ({ startAt }, end) => (
      serial++,
      { state: 'closed', endAt: moved(startAt, SHIFT_MINUTES[end]) }
    ),
  };
}
