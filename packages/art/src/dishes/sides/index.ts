export const SIDES: Record<string, () => string> = {};
