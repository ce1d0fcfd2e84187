import { wallClock, type ShiftRow } from '@earthworks/shared';
import type { Member } from '../../auth/caller';
import type { Database } from '../../db/database';
import { shifts } from '../../db/schema';
import { IS_OVERLAPPING, matching } from '../entry-filter';
import type { ShiftSearch } from '../shift-search';
import { csvFile, type CsvColumn, type CsvFile } from './csv-file';
import { entryPages, inMilliseconds, type Exported } from './entry-pages';
import { WORDS, type Words } from './words';

const { userId, siteId, vehicleId, breakMinutes, minutes, hours, noTracking } = shifts;
const STORED = {
  userId,
  siteId,
  vehicleId,
  breakMinutes,
  minutes,
  hours,
  noTracking,
  overlapping: IS_OVERLAPPING,
};
type Row = Exported & Pick<ShiftRow, keyof typeof STORED> & { endTime: number | null };

const shiftColumns = (words: Words, zone: string): CsvColumn<Row>[] => [
  { heading: 'date', value: (row) => row.clock.day },
  { heading: 'person', text: (row) => row.names.person(row.userId) },
  { heading: 'site', text: (row) => row.names.siteName(row.siteId) },
  { heading: 'customer', text: (row) => row.names.customer(row.siteId) },
  { heading: 'vehicle', text: (row) => row.vehicleId && row.names.vehicle(row.vehicleId) },
  { heading: 'start', value: (row) => row.clock.time },
  { heading: 'end', value: (row) => row.endTime && wallClock(row.endTime, zone).time },
  { heading: 'break', value: (row) => row.breakMinutes },
  { heading: 'minutes', value: (row) => row.minutes },
  { heading: 'hours', value: (row) => row.hours },
  {
    heading: 'mark',
    text: (row) =>
      [
        row.endTime === null && words.open,
        row.overlapping && words.overlapping,
        row.noTracking && words.noTracking,
      ]
        .filter(Boolean)
        .join(', '),
  },
  { heading: 'personId', value: (row) => row.userId },
  { heading: 'shiftId', value: (row) => row.id },
];

/** The timesheet. */
export async function shiftsFile(db: Database, member: Member, query: ShiftSearch): Promise<CsvFile> {
  const zone = member.company.timeZone;
  const fields = { ...STORED, endTime: inMilliseconds(shifts.endAt) };
  const pages = entryPages<Row>(db, await matching(db, 'shift', member, query), fields, zone);
  return csvFile(['shifts', query.from, query.to], shiftColumns(WORDS[query.lang], zone), pages, query.lang);
}
