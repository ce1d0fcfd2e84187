import { describe, expect, test } from 'vitest';
import { addMinutes, countHours } from '../../src';
import { at, LogBook, newShift } from './log-book';

/** Checks in at the first time and switches at each of the others. */
function working(first, ...switches) {
  const book = new LogBook();
  book.now = Date.parse(at(first));
  book.save({ kind: 'checkIn', shift: newShift(), startAt: at(first) });
  for (const time of switches) {
    book.now = Date.parse(at(time));
    book.save({ kind: 'switch', shiftId: book.open.id, at: at(time), next: newShift('quarry') });
  }
  return book;
}
const checkOut = (book, end, more = {}) => ({
  kind: 'checkOut',
  shiftId: book.open.id,
  endAt: at(end),
  ...more,
});
const edit = (shift, edits, more = {}) => ({ kind: 'edit', shiftId: shift.id, edits, ...more });
const join = (a, b) => ({ kind: 'join', shiftId: a.id, otherId: b.id });
const hours = (book) => book.shifts.map(({ id }) => countHours(book.shifts).get(id)?.hours);
const breaks = (book) => book.shifts.map(({ breakMinutes }) => breakMinutes);
const SEVEN_SWITCHES = ['06:00', '06:37', '07:14', '07:51', '08:28', '09:05', '09:42', '10:20'];

describe('checking out', () => {
  test('seven switches are rounded once', () => {
    const book = working(...SEVEN_SWITCHES);
    expect(book.save(checkOut(book, '10:57')).worked).toEqual({ hours: 5, minutes: 297 });
  });

  test('a break longer than any shift goes on the longest, then the next longest', () => {
    const book = working(...SEVEN_SWITCHES);
    expect(book.save(checkOut(book, '10:57', { breakMinutes: 45 })).worked.hours).toBe(4.25);
    expect(breaks(book)).toEqual([8, 0, 0, 0, 0, 0, 37, 0]);
  });

  test('a smaller break comes off the biggest, and one that leaves no work is refused', () => {
    const book = new LogBook();
    book.put(at('07:00'), at('08:00'), { breakMinutes: 10 });
    book.put(at('08:00'), null, { breakMinutes: 30 });
    expect(book.plan(checkOut(book, '09:00', { breakMinutes: 120 })).problem.code).toBe('break_too_long');
    book.save(checkOut(book, '09:00', { breakMinutes: 15 }));
    expect(breaks(book)).toEqual([10, 5]);
  });

  test('carrying on past midnight changes nothing', () => {
    const book = working('22:00', '03-17 00:07');
    expect(book.save(checkOut(book, '03-17 06:14', { breakMinutes: 30 })).worked.hours).toBe(7.75);
    expect(hours(book)).toEqual([2, 5.75]);
  });

  test('a corrected start is the start of the stretch', () => {
    const book = working('07:20', '12:00');
    expect(book.plan(checkOut(book, '15:30', { startAt: at('12:10') })).problem.code).toBe('covers_shift');
    const plan = book.save(checkOut(book, '15:30', { startAt: at('07:00'), breakMinutes: 30 }));
    expect([plan.worked.hours, book.spans]).toEqual([8, ['07:00–12:00', '12:00–15:30']]);
    expect(plan.saves.map(({ changes }) => changes)).toEqual([
      { startAt: at('07:00'), breakMinutes: 30 },
      { endAt: at('15:30'), state: 'closed' },
    ]);
  });

  test.each([
    ['03-28 22:00', '03-29 06:00', 7],
    ['10-24 22:00', '10-25 06:00', 9],
  ])('%s to %s, when the clocks change, is %d h', (start, end, expected) => {
    const book = working(start);
    expect(book.plan(checkOut(book, end)).worked.hours).toBe(expected);
  });

  test('the 16 h limit is on the elapsed time of the stretch', () => {
    const book = working('10-24 15:00', '10-24 23:00');
    expect(book.plan(checkOut(book, '10-25 07:00'))).toMatchObject({
      problem: { code: 'shift_too_long' },
      saves: [],
    });
    expect(book.plan(checkOut(book, '10-25 06:00')).worked.hours).toBe(16);
  });

  test('a stretch that an older app took past the limit can still be ended and corrected', () => {
    const book = new LogBook();
    const first = book.put(at('06:50'), at('15:00'));
    book.put(at('15:00'), at('03-17 06:45'));
    book.put(at('03-17 06:45'), null);
    book.save(checkOut(book, '03-17 15:00'));
    expect(book.plan(edit(first, { startAt: at('07:00') })).problem).toBeNull();
    expect(book.plan(edit(first, { startAt: at('06:00') })).problem.code).toBe('shift_too_long');
  });

  test('an end may be later than now, but not by more than a day', () => {
    const book = working('07:00');
    expect(book.plan(checkOut(book, '15:40')).problem).toBeNull();
    book.now = Date.parse(at('03-15 15:39'));
    expect(book.plan(checkOut(book, '15:40')).problem.code).toBe('too_far_ahead');
  });

  test('only the check-out itself is marked as suggested', () => {
    const book = working('07:00', '15:00');
    const { saves } = book.plan(checkOut(book, '17:00', { breakMinutes: 30, isSuggested: true }));
    expect(saves.map(({ isSuggested }) => isSuggested)).toEqual([undefined, true]);
  });

  test('a shift that was closed meanwhile is not closed again', () => {
    const book = working('07:00');
    const change = checkOut(book, '15:00');
    book.save(change);
    expect(book.plan(change).problem.code).toBe('shift_gone');
  });
});

describe('overlaps', () => {
  test('checking in before the last end offers to end that shift then', () => {
    const book = new LogBook();
    book.put(at('07:00'), at('16:00'));
    book.now = Date.parse(at('15:00'));
    const { shortened } = book.save({ kind: 'checkIn', shift: newShift(), startAt: at('15:00') });
    expect(shortened).toMatchObject([{ before: { endAt: at('16:00') }, after: { endAt: at('15:00') } }]);
    expect(book.spans).toEqual(['07:00–15:00', '15:00–']);
    expect(book.plan({ kind: 'checkIn', shift: newShift(), startAt: at('15:00') }).problem.code).toBe(
      'already_open',
    );
  });

  test('the time between two touching shifts moves in both, unasked', () => {
    const book = new LogBook();
    const first = book.put(at('07:00'), at('11:53'));
    const second = book.put(at('11:53'), at('15:40'));
    expect(book.plan(edit(first, { endAt: at('15:40') })).problem).toEqual({
      code: 'covers_shift',
      other: second,
    });
    expect(book.save(edit(first, { endAt: at('13:30') })).shortened).toEqual([]);
    expect(book.spans).toEqual(['07:00–13:30', '13:30–15:40']);
    book.save(edit(second, { startAt: at('09:00') }));
    expect(book.spans).toEqual(['07:00–09:00', '09:00–15:40']);
  });

  test('a shortened neighbour passes on the break that it can no longer hold', () => {
    const book = new LogBook();
    const first = book.put(at('07:00'), at('12:00'));
    book.put(at('12:00'), at('15:00'), { breakMinutes: 30 });
    expect(book.save(edit(first, { endAt: at('14:50') })).worked.hours).toBe(7.5);
    expect(breaks(book)).toEqual([21, 9]);
  });

  test('a missed shift is closed from the start, and shortens the shifts on both sides', () => {
    const book = new LogBook();
    book.put(at('05:00'), at('08:00'));
    book.put(at('14:00'), at('18:00'));
    const missed = {
      kind: 'addMissed',
      shift: newShift(),
      startAt: at('07:00'),
      endAt: at('15:00'),
      breakMinutes: 0,
    };
    expect(book.plan({ ...missed, endAt: at('18:00') }).problem.code).toBe('covers_shift');
    expect(book.save(missed).shortened).toHaveLength(2);
    expect(book.spans).toEqual(['05:00–07:00', '07:00–15:00', '15:00–18:00']);
    expect(book.open).toBeUndefined();
  });

  test('checking out never leaves a second open shift running on', () => {
    const book = working('07:00');
    book.put(at('07:05'), null);
    expect(book.plan(checkOut(book, '11:30')).problem.code).toBe('covers_shift');
  });
});

describe('joining', () => {
  test('keeps one shift, the earlier start, the longer break and every load', () => {
    const book = new LogBook();
    const kept = book.put(at('07:05'), at('11:30'), { breakMinutes: 15 });
    const other = book.put(at('07:00'), at('11:30'), { breakMinutes: 30 });
    book.log(other, at('07:02'));
    book.log(kept, at('09:00'));
    const plan = book.plan(join(kept, other));
    book.store(plan.saves);
    expect(book.shifts).toMatchObject([{ id: kept.id, startAt: at('07:00'), breakMinutes: 30 }]);
    expect(book.loads.map(({ shiftId }) => shiftId)).toEqual([kept.id, kept.id]);
    expect(plan.worked.hours).toBe(4);
  });

  test('two open shifts stay one open shift', () => {
    const book = new LogBook();
    book.save(join(book.put(at('07:05'), null), book.put(at('07:00'), null)));
    expect(book.spans).toEqual(['07:00–']);
  });

  test('a check-out holds, unless loads were logged after it', () => {
    for (const [lastLoad, span] of [
      ['11:00', '07:00–11:30'],
      ['12:00', '07:00–'],
    ]) {
      const book = new LogBook();
      const open = book.put(at('07:05'), null);
      book.log(open, at(lastLoad));
      book.save(join(open, book.put(at('07:00'), at('11:30'))));
      expect(book.spans).toEqual([span]);
    }
  });

  test('a run of switches outlives the one long shift of the other device', () => {
    const book = working('07:05', '09:00');
    const long = book.put(at('07:00'), at('11:30'));
    book.log(long, at('10:00'));
    book.now = Date.parse(at('12:00'));
    book.save(join(long, book.shifts[1]));
    expect(book.spans).toEqual(['07:00–09:00', '09:00–11:30']);
    expect(book.loads[0].shiftId).toBe(book.shifts[1].id);
  });
});

describe('loads follow their shift', () => {
  test('a back-dated switch offers the later loads to the new site and vehicle', () => {
    const book = working('07:00');
    for (const time of ['11:00', '12:20']) book.log(book.open, at(time));
    book.log(book.open, at('12:50'), { vehicleId: 'counted', otherSiteId: 'quarry' });
    const next = newShift('quarry', 'xyz');
    const { loadMoves } = book.plan({ kind: 'switch', shiftId: book.open.id, at: at('12:00'), next });
    expect(loadMoves.map(({ changes }) => changes)).toEqual([
      { shiftId: next.id, siteId: 'quarry', vehicleId: 'xyz' },
      { shiftId: next.id, siteId: 'quarry', otherSiteId: null },
    ]);
  });

  test('a switch leaves alone a load from the same minute', () => {
    const book = working('07:00');
    book.log(book.open, addMinutes(at('12:00'), 0.5));
    const change = { kind: 'switch', shiftId: book.open.id, at: at('12:00'), next: newShift('quarry') };
    expect(book.plan(change).loadMoves).toEqual([]);
  });

  test('a switch in the minute of checking in corrects the shift', () => {
    const book = working('07:00', '07:00');
    expect(book.shifts).toMatchObject([{ siteId: 'quarry', state: 'open' }]);
  });

  test('another day keeps their clock times, and leaves the neighbours behind', () => {
    const book = new LogBook();
    book.now = Date.parse(at('04-01 12:00'));
    const shift = book.put(at('03-28 07:00'), at('03-28 12:00'));
    book.put(at('03-28 12:00'), at('03-28 15:00'));
    book.log(shift, at('03-28 09:00'));
    book.save(
      edit(
        shift,
        { startAt: at('03-29 07:00'), endAt: at('03-29 12:00'), vehicleId: 'xyz' },
        { movedDays: 1 },
      ),
    );
    expect(book.spans).toEqual(['12:00–15:00', '07:00–12:00']);
    expect(book.loads).toMatchObject([{ at: at('03-29 09:00'), vehicleId: 'xyz' }]);
  });

  test('a deleted shift that is added again gets its loads back, and never opens beside another', () => {
    const book = working('07:00');
    const deleted = book.open;
    book.log(deleted, at('07:10'));
    book.save({ kind: 'delete', shiftId: deleted.id });
    book.save({ kind: 'addAgain', deleted, id: 'again' });
    expect(book.spans).toEqual(['07:00–']);
    expect(book.loads).toMatchObject([{ shiftId: 'again' }]);
    expect(book.plan({ kind: 'addAgain', deleted, id: 'twice' }).problem).toEqual({ code: 'already_open' });
  });

  test('deleting a shift keeps its loads', () => {
    const book = working('07:00');
    book.log(book.open, at('07:10'));
    const plan = book.plan({ kind: 'delete', shiftId: book.open.id });
    expect(plan).toMatchObject({ saves: [{ changes: { deleted: true } }], loadMoves: [] });
  });
});
