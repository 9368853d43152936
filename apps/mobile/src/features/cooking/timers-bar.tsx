import type { ReactNode } from 'react';

/** The running timers, at the foot of every screen. It remounts from screen to screen, so it only displays. */
export function TimersBar(): ReactNode {
  return null;
}
