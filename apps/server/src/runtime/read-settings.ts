import type { z } from 'zod';
import { OperatorError } from './operator-error.ts';

export type Environment = Record<string, string | undefined>;

/**
 * Parses the environment with each group's schema, and names every missing or wrong variable at once.
 * An empty variable counts as unset. Values are never echoed, since some are secrets.
 */
export function readSettings<Groups extends z.ZodObject>(groups: Groups, env: Environment): z.output<Groups> {
  const variables = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const input = Object.fromEntries(Object.keys(groups.shape).map((group) => [group, variables]));
  const parsed = groups.safeParse(input);
  if (parsed.success) return parsed.data;

  const problems = parsed.error.issues.map(({ path, code, message }) => {
    const name = path[1]?.toString();
    if (name === undefined) return message;
    return name in variables || code === 'custom' ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new OperatorError(['These settings need attention:', ...new Set(problems)].join('\n  '));
}
