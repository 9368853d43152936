export const TOKYO = 'Asia/Tokyo';
export const MINUTE_MS = 60_000;
export const DAY_MIN = 24 * 60;

const TOKYO_OFFSET_MS = 9 * 60 * MINUTE_MS;

function wallClockIn(timeZone: string, instantMs: number): number {
  const text = new Date(instantMs).toLocaleString('en-US', { timeZone, hour12: false });
  const [month = 1, day, year = 0, hour = 0, minute, second] = (text.match(/\d+/g) ?? []).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute, second, instantMs % 1000);
}

/** A date whose UTC fields read as the clocks of `timeZone` do at this instant, on any host. */
export function wallClock(instantMs: number, timeZone: string): Date {
  // Tokyo keeps one offset all year, so it needs no time-zone data on the phone.
  return new Date(timeZone === TOKYO ? instantMs + TOKYO_OFFSET_MS : wallClockIn(timeZone, instantMs));
}

/** The instant at which the clocks of `timeZone` read as the UTC fields of `wallMs`. */
export function instantOf(wallMs: number, timeZone: string): number {
  const corrected = (guessMs: number): number => guessMs + wallMs - wallClock(guessMs, timeZone).getTime();
  // The second pass settles a first guess that fell on the other side of a clock change.
  return corrected(corrected(wallMs));
}

/** 2027-05-04 and 19:00, as read in `timeZone`. */
export function dayAndTime(instantMs: number, timeZone: string): { day: string; time: string } {
  const text = wallClock(instantMs, timeZone).toISOString();
  return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

export function isTimeZone(timeZone: string): boolean {
  try {
    wallClock(0, timeZone);
    return true;
  } catch {
    return false;
  }
}
