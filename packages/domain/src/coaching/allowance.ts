import { dayAndTime, TOKYO } from './clock.ts';

export const MONTHLY_USES = { free: 3, pro: 100 } as const;

/** The calendar month in Tokyo, as 2025-05, on any host. */
export const monthKeyOf = (instant: Date): string => dayAndTime(instant.getTime(), TOKYO).day.slice(0, 7);

export interface Allowance {
  plan: keyof typeof MONTHLY_USES;
  monthlyRemaining: number;
  packCredits: number;
}

/** `used` counts this month's monthly uses. A Pro period that has ended is simply the free plan. */
export function allowanceOf(
  entitlement: { proPeriodEnd: Date | null; packCredits: number },
  used: number,
  now: Date,
): Allowance {
  const plan = entitlement.proPeriodEnd && now < entitlement.proPeriodEnd ? 'pro' : 'free';
  return {
    plan,
    monthlyRemaining: Math.max(0, MONTHLY_USES[plan] - used),
    packCredits: entitlement.packCredits,
  };
}
