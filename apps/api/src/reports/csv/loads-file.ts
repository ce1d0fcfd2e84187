import type { Grouping, Load, LoadGroup, Total } from '@earthworks/shared';
import type { Member } from '../../auth/caller';
import type { Database } from '../../db/database';
import { loads } from '../../db/schema';
import { matching } from '../entry-filter';
import type { LoadSearch } from '../load-search';
import { csvFile, type CsvColumn, type CsvFile } from './csv-file';
import { entryPages, type Exported } from './entry-pages';
import { WORDS, type Words } from './words';

const { userId, siteId, vehicleId, materialId, otherSiteId, quantity, unit, direction, note, ticket } = loads;
const FIELDS = {
  userId,
  siteId,
  vehicleId,
  materialId,
  otherSiteId,
  quantity,
  unit,
  direction,
  note,
  ticket,
};
type Row = Exported & Pick<Load, keyof typeof FIELDS>;

const loadColumns = (words: Words): CsvColumn<Row>[] => [
  { heading: 'date', value: (row) => row.clock.day },
  { heading: 'time', value: (row) => row.clock.time },
  { heading: 'site', text: (row) => row.names.siteName(row.siteId) },
  { heading: 'customer', text: (row) => row.names.customer(row.siteId) },
  { heading: 'person', text: (row) => row.names.person(row.userId) },
  { heading: 'vehicle', text: (row) => row.names.vehicle(row.vehicleId) },
  { heading: 'material', text: (row) => row.names.material(row.materialId) },
  { heading: 'quantity', value: (row) => row.quantity },
  { heading: 'unit', value: (row) => words[row.unit] },
  { heading: 'direction', value: (row) => words[row.direction] },
  { heading: 'otherSite', text: (row) => row.otherSiteId && row.names.site(row.otherSiteId) },
  { heading: 'note', text: (row) => row.note },
  { heading: 'loadId', value: (row) => row.id },
  { heading: 'ticket', text: (row) => row.ticket },
];

export async function loadsFile(db: Database, member: Member, query: LoadSearch): Promise<CsvFile> {
  const pages = entryPages<Row>(
    db,
    await matching(db, 'load', member, query),
    FIELDS,
    member.company.timeZone,
  );
  return csvFile(['loads', query.from, query.to], loadColumns(WORDS[query.lang]), pages, query.lang);
}

/** A line for each group and unit. */
export function groupsFile(groups: LoadGroup[], grouping: Grouping, { from, to, lang }: LoadSearch): CsvFile {
  const columns: CsvColumn<Total & { label: string }>[] = [
    grouping === 'day'
      ? { heading: 'date', value: (line) => line.label }
      : { heading: grouping, text: (line) => line.label },
    { heading: 'loads', value: (line) => line.count },
    { heading: 'quantity', value: (line) => line.quantity },
    { heading: 'unit', value: (line) => WORDS[lang][line.unit] },
  ];
  const lines = groups.flatMap(({ label, totals }) => totals.map((total) => ({ label, ...total })));
  return csvFile([`loads-by-${grouping}`, from, to], columns, [lines], lang);
}
