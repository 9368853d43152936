import type { Me } from '@tavola/contract/accounts';
import { allowanceOf, monthKeyOf } from '@tavola/domain/coaching';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import { entitlements, usageCounters } from './tables.ts';

export async function readAllowance(db: Database, userId: string, now: Date): Promise<Me> {
  const monthKey = monthKeyOf(now);
  const [entitlement = { proPeriodEnd: null, packCredits: 0 }] = await db
    .select()
    .from(entitlements)
    .where(eq(entitlements.userId, userId));
  const [usage] = await db
    .select()
    .from(usageCounters)
    .where(and(eq(usageCounters.userId, userId), eq(usageCounters.monthKey, monthKey)));
  return { ...allowanceOf(entitlement, usage?.used ?? 0, now), monthKey };
}

/** Spends a monthly use, or else a pack credit. The caller's transaction must hold the lock on the user's row. */
export async function chargeUse(tx: Database, userId: string, now: Date): Promise<void> {
  const { monthlyRemaining, packCredits, monthKey } = await readAllowance(tx, userId, now);
  if (monthlyRemaining > 0) {
    await tx
      .insert(usageCounters)
      .values({ userId, monthKey, used: 1 })
      .onConflictDoUpdate({
        target: [usageCounters.userId, usageCounters.monthKey],
        set: { used: sql`${usageCounters.used} + 1` },
      });
  } else if (packCredits > 0) {
    await tx
      .update(entitlements)
      .set({ packCredits: sql`${entitlements.packCredits} - 1` })
      .where(eq(entitlements.userId, userId));
  } else {
    throw new ApiError(402, 'no_uses_left', 'There are no coaching uses left this month.');
  }
}
