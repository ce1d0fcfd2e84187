import { wallClock } from '@earthworks/shared';
import type { Member } from '../../auth/caller';
import type { Database } from '../../db/database';
import { matching } from '../entry-filter';
import type { LoadSearch } from '../load-search';
import type { CsvLine, CsvTable } from './csv-file';
import { loadPages } from './load-pages';
import { WORDS } from './words';

async function* loadLines(db: Database, member: Member, query: LoadSearch): AsyncGenerator<CsvLine[]> {
  const words = WORDS[query.lang];
  for await (const { page, names } of loadPages(db, member.company.id, matching('load', member, query))) {
    yield page.map((load) => {
      const { day, time } = wallClock(load.at, member.company.timeZone);
      return [
        day,
        time,
        names.site(load.siteId),
        names.customer(load.siteId),
        names.person(load.userId),
        names.vehicle(load.vehicleId),
        names.material(load.materialId),
        load.quantity,
        words[load.unit],
        words[load.direction],
        load.otherSiteId && names.site(load.otherSiteId),
        load.note,
        load.id,
      ];
    });
  }
}

export function loadsTable(db: Database, member: Member, query: LoadSearch): CsvTable {
  return {
    name: ['loads', query.from, query.to].filter(Boolean).join('_'),
    headings: [
      'date',
      'time',
      'site',
      'customer',
      'person',
      'vehicle',
      'material',
      'quantity',
      'unit',
      'direction',
      'otherSite',
      'note',
      'loadId',
    ],
    pages: loadLines(db, member, query),
  };
}
