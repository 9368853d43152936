import type { Timeline } from '@tavola/domain/coaching';
import { integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';

const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const entitlements = pgTable('entitlements', {
  userId: owner().primaryKey(),
  proPeriodEnd: instant(),
  packCredits: integer().notNull().default(0),
});

export const usageCounters = pgTable(
  'usage_counters',
  { userId: owner(), monthKey: text().notNull(), used: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.monthKey] })],
);

export const timelines = pgTable(
  'timelines',
  {
    userId: owner(),
    id: uuid().notNull(),
    requestHash: text().notNull(),
    createdAt: instant().notNull(),
    /** Null once deleted. The row stays, so that a resent request is not charged again. */
    timeline: jsonb().$type<Timeline>(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
