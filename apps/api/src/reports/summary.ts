import {
  nameOrder,
  addWorked,
  totalsByMaterial,
  totalsByUnit,
  UNITS,
  type ContractRow,
  type Summary,
} from '@earthworks/shared';
import type { Member } from '../auth/caller';
import type { Database } from '../db/database';
import { mapInPieces } from '../db/take-turns';
import { groupBy } from './group-by';
import { readNames, type Names } from './names';
import { periodsOf } from './periods';
import { readSums, type Cell, type SummaryRequest } from './summary-sums';

type Order = ReturnType<typeof nameOrder>;

const ROWS_BETWEEN_PAUSES = 1000;

/** Hours with no vehicle come last. */
function vehicleLines({ worked }: Cell, names: Names, order: Order): ContractRow['vehicles'] {
  return [...groupBy(worked, ({ vehicleId }) => vehicleId)]
    .map(([vehicleId, sums]) => ({
      vehicleId,
      registration: vehicleId && names.vehicle(vehicleId),
      ...addWorked(sums),
    }))
    .sort(
      (a, b) =>
        Number(!a.vehicleId) - Number(!b.vehicleId) || order(a.registration ?? '', b.registration ?? ''),
    );
}

function materialLines({ hauled }: Cell, names: Names, order: Order): ContractRow['materials'] {
  return totalsByMaterial(hauled)
    .map((total) => ({ ...total, materialName: names.material(total.materialId) }))
    .sort(
      (a, b) =>
        order(a.materialName, b.materialName) ||
        order(a.direction, b.direction) ||
        UNITS.indexOf(a.unit) - UNITS.indexOf(b.unit),
    );
}

export async function summarise(db: Database, member: Member, query: SummaryRequest): Promise<Summary> {
  const periods = await periodsOf(query, query.period, member.company.timeZone);
  const { cells, ...warnings } = await readSums(db, member, query, periods);
  const names = await readNames(db, member.company.id);
  const order = nameOrder(query.lang);
  const labelOf = query.mode === 'contract' ? names.site : names.person;
  cells.sort((a, b) => a.period - b.period || order(labelOf(a.id), labelOf(b.id)) || order(a.id, b.id));

  function toRow(cell: Cell): Summary['rows'][number] {
    const { id } = cell;
    const common = { ...periods.numbered(cell.period), label: labelOf(id), ...addWorked(cell.worked) };
    if (query.mode === 'hours') return { ...common, userId: id, displayName: names.displayName(id) };
    return {
      ...common,
      siteId: id,
      siteName: names.siteName(id),
      customerName: names.customer(id),
      totals: totalsByUnit(cell.hauled),
      vehicles: vehicleLines(cell, names, order),
      materials: materialLines(cell, names, order),
    };
  }

  return { rows: await mapInPieces(cells, ROWS_BETWEEN_PAUSES, toRow), ...warnings };
}
