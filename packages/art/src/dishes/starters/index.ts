import { bruschettaAlPomodoro } from './bruschetta-al-pomodoro.ts';
import { caponata } from './caponata.ts';

export const STARTERS: Record<string, () => string> = {
  'bruschetta-al-pomodoro': bruschettaAlPomodoro,
  caponata,
};
