export const MAX_QUANTITY = 1000;
export const MAX_SHIFT_HOURS = 16;
export const MAX_BREAK_MINUTES = 240;
export const MAX_HOURS_AHEAD = 24;
export const MAX_EDIT_WINDOW_DAYS = 30;
export const DEVICE_HISTORY_DAYS = 35;

export const MAX_BODY_BYTES = 1024 * 1024;
export const MAX_WRITES_PER_CALL = 500;
export const MAX_REPLACED_WRITES = 20;
export const MAX_EDITS_PER_WRITE = 20;
export const MAX_POINTS_PER_CALL = 1000;
/** More than one a second through the longest shift, which is a point every 50 m at 180 km/h. */
export const MAX_POINTS_PER_SHIFT = 60_000;
export const DEFAULT_PAGE_SIZE = 100;
export const MAX_PAGE_SIZE = 1000;
export const MAX_RANGE_YEARS = 10;

export const TEXT_LIMITS = {
  companyName: 80,
  displayName: 80,
  siteName: 80,
  customerName: 80,
  address: 200,
  registration: 15,
  vehicleLabel: 60,
  materialName: 60,
  note: 200,
  ticket: 30,
  keyLabel: 60,
} as const;
