import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A moment in time, read as a Date. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
