export const MAX_DEPTH = 32;
export const TOO_DEEP = `it is nested deeper than ${MAX_DEPTH} levels`;

// YAML aliases let a small file stand for a huge value, so size is counted as the value is walked.
const MAX_CHARACTERS = 64_000_000;
const CHARACTERS_PER_VALUE = 16;

/**
 * Why parsed JSON or YAML is unfit for any schema or table, if it is.
 * PostgreSQL can store neither NUL nor half a surrogate pair.
 */
export function dataFault(data: unknown): string | undefined {
  let characters = 0;

  function faultOf(value: unknown, depth: number): string | undefined {
    characters += CHARACTERS_PER_VALUE + (typeof value === 'string' ? value.length : 0);
    if (characters > MAX_CHARACTERS) return 'it holds too many values';
    if (typeof value === 'string') {
      return value.includes('\0') || !value.isWellFormed()
        ? 'a text holds NUL or invalid Unicode'
        : undefined;
    }
    if (typeof value !== 'object' || value === null) return undefined;
    if (depth === MAX_DEPTH) return TOO_DEEP;
    for (const child of Array.isArray(value) ? value : [...Object.keys(value), ...Object.values(value)]) {
      const fault = faultOf(child, depth + 1);
      if (fault) return fault;
    }
    return undefined;
  }

  return faultOf(data, 0);
}
