import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that is read as the ISO 8601 string that the API uses. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
