import type {
  Direction,
  Editor,
  Entity,
  LogRow,
  Shift,
  Site,
  Trail,
  Unit,
  VehicleType,
} from '@earthworks/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';

// Devices choose the ids, so they are unique only within a company. There are no foreign keys:
// a deleted record is accepted whatever it points at.

const versioned = {
  id: uuid('id').notNull(),
  companyId: uuid('company_id').notNull(),
  change: bigint('change', { mode: 'number' }).notNull(),
  updatedAt: instant('updated_at').notNull(),
  editedBy: json('edited_by').$type<Editor>(),
  trail: json('trail').$type<Trail>(),
};
const register = { ...versioned, status: text('status').$type<Site['status']>().notNull() };
const entry = {
  ...versioned,
  userId: uuid('user_id').notNull(),
  siteId: uuid('site_id').notNull(),
  deleted: boolean('deleted').notNull(),
  enteredBy: json('entered_by').$type<Editor>(),
  /** When someone other than its own person last wrote it. */
  correctedAt: instant('corrected_at'),
};

export const sites = pgTable(
  'sites',
  {
    ...register,
    name: text('name').notNull(),
    customerName: text('customer_name'),
    address: text('address'),
    lat: doublePrecision('lat'),
    lon: doublePrecision('lon'),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.companyId] }),
    index('sites_by_change').on(table.companyId, table.change),
  ],
);

export const vehicles = pgTable(
  'vehicles',
  {
    ...register,
    registration: text('registration').notNull(),
    label: text('label'),
    type: text('type').$type<VehicleType>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.companyId] }),
    index('vehicles_by_change').on(table.companyId, table.change),
  ],
);

export const materials = pgTable(
  'materials',
  { ...register, name: text('name').notNull(), defaultUnit: text('default_unit').$type<Unit>().notNull() },
  (table) => [
    primaryKey({ columns: [table.id, table.companyId] }),
    index('materials_by_change').on(table.companyId, table.change),
  ],
);

export const shifts = pgTable(
  'shifts',
  {
    ...entry,
    vehicleId: uuid('vehicle_id'),
    startAt: instant('start_at').notNull(),
    endAt: instant('end_at'),
    breakMinutes: integer('break_minutes').notNull(),
    state: text('state').$type<Shift['state']>().notNull(),
    tracking: boolean('tracking').notNull(),
    noTracking: boolean('no_tracking').notNull(),
    /** What the shared `countHours` gave, kept so that SQL only ever adds. Null while open or deleted. */
    minutes: integer('minutes'),
    hours: doublePrecision('hours'),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.companyId] }),
    index('shifts_by_change').on(table.companyId, table.change),
    index('shifts_by_time').on(table.companyId, table.startAt, table.id),
    index('shifts_by_user').on(table.userId, table.startAt),
    index('shifts_corrected')
      .on(table.companyId, table.correctedAt)
      .where(sql`corrected_at is not null`),
    index('shifts_open')
      .on(table.userId)
      .where(sql`state = 'open' and not deleted`),
  ],
);

export const loads = pgTable(
  'loads',
  {
    ...entry,
    shiftId: uuid('shift_id').notNull(),
    vehicleId: uuid('vehicle_id').notNull(),
    materialId: uuid('material_id').notNull(),
    otherSiteId: uuid('other_site_id'),
    at: instant('at').notNull(),
    quantity: numeric('quantity', { precision: 7, scale: 3, mode: 'number' }).notNull(),
    unit: text('unit').$type<Unit>().notNull(),
    direction: text('direction').$type<Direction>().notNull(),
    note: text('note').notNull(),
    ticket: text('ticket'),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.companyId] }),
    index('loads_by_change').on(table.companyId, table.change),
    index('loads_by_time').on(table.companyId, table.at, table.id),
    index('loads_by_shift').on(table.shiftId),
    index('loads_corrected')
      .on(table.companyId, table.correctedAt)
      .where(sql`corrected_at is not null`),
  ],
);

export const points = pgTable(
  'points',
  {
    id: uuid('id').notNull(),
    companyId: uuid('company_id').notNull(),
    shiftId: uuid('shift_id').notNull(),
    lat: doublePrecision('lat').notNull(),
    lon: doublePrecision('lon').notNull(),
    accuracyM: doublePrecision('accuracy_m').notNull(),
    at: instant('at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.shiftId, table.companyId, table.id] })],
);

/** Every write that was applied or superseded: who sent what, and when. */
export const writeLog = pgTable(
  'write_log',
  {
    companyId: uuid('company_id').notNull(),
    userId: uuid('user_id').notNull(),
    writeId: uuid('write_id').notNull(),
    recordId: uuid('record_id').notNull(),
    receivedAt: instant('received_at').notNull(),
    entity: text('entity').$type<Entity>().notNull(),
    outcome: text('outcome').$type<'applied' | 'superseded'>().notNull(),
    payload: json('payload'),
    /** The version that this write put an end to. */
    earlier: json('earlier').$type<LogRow['earlier']>(),
  },
  (table) => [
    primaryKey({ columns: [table.writeId, table.userId, table.companyId] }),
    index('write_log_versions')
      .on(table.recordId)
      .where(sql`earlier is not null`),
  ],
);
