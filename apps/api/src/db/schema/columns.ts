import { customType } from 'drizzle-orm/pg-core';

/** An instant in the form that the shared schemas use: UTC, with milliseconds. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamptz',
  fromDriver: (value) => new Date(value).toISOString(),
});
