import type { Course } from '@tavola/domain/catalogue';
import type { Change, CoachingRequest } from '@tavola/domain/coaching';

export const SLOTS = ['starter', 'pasta', 'main', 'side', 'dessert'] as const;
const USUAL_NOTICE_MS = 6 * 3_600_000;

export interface FormValues extends Pick<
  CoachingRequest,
  'servings' | 'burners' | 'oven' | 'cooks' | 'style' | 'allowNight'
> {
  /** Recipe ids, empty where nothing is chosen. */
  slots: Record<Course, string>;
  target: Date | null;
}

/** Dinner for four on two burners, at the next seven o'clock that leaves an afternoon to cook. */
export function initialValues(now: Date): FormValues {
  const target = new Date(now);
  target.setHours(19, 0, 0, 0);
  if (target.getTime() - now.getTime() < USUAL_NOTICE_MS) target.setDate(target.getDate() + 1);
  const slots = { starter: '', pasta: '', main: '', side: '', dessert: '' };
  return {
    slots,
    target,
    servings: 4,
    burners: 2,
    oven: true,
    cooks: 1,
    style: 'together',
    allowNight: false,
  };
}

export function withChange(
  values: FormValues,
  { courses, targetTime, away: _away, ...rest }: Change,
): FormValues {
  const slots = { ...values.slots };
  for (const slot of SLOTS) if (courses?.every(({ course }) => course !== slot)) slots[slot] = '';
  return { ...values, ...rest, slots, target: targetTime ? new Date(targetTime) : values.target };
}
