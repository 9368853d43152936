import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { solve, type Problem, type Solution, type SolveOptions } from './index.ts';
import { bruteForce, isValid, objective } from './testing/brute-force.ts';
import { smallProblem, SPREAD } from './testing/small-problems.ts';

const withOptions = smallProblem.chain((problem) => {
  const id = fc.constantFrom(...problem.tasks.map((task) => task.id));
  const options = fc.record(
    { minimize: fc.record({ from: id, to: id }), hint: fc.dictionary(id, fc.integer({ min: -3, max: 12 })) },
    { requiredKeys: [] },
  );
  return fc.tuple(fc.constant(problem), options);
});

function forAll(check: (problem: Problem, options: SolveOptions) => void, numRuns: number): Promise<void> {
  return fc.assert(
    fc.property(withOptions, ([problem, options]) => check(problem, options)),
    { seed: 3, numRuns },
  );
}

function expectTruthful(problem: Problem, options: SolveOptions, best: number): Solution {
  const solution = solve(problem, options);
  const { status, starts } = solution;
  expect(starts !== undefined).toBe(status === 'optimal' || status === 'feasible');
  if (status === 'infeasible') expect(best).toBe(Infinity);
  if (starts) {
    expect(Object.keys(starts)).toEqual(problem.tasks.map(({ id }) => id));
    expect(isValid(problem, starts)).toBe(true);
    if (status === 'optimal') expect(objective(problem, starts, options)).toBe(best);
  }
  return solution;
}

describe('solve, on small random problems', () => {
  it('agrees with brute force, and claims nothing false when stopped early', async () => {
    await forAll((problem, options) => {
      const best = bruteForce(problem, SPREAD, options);
      const { status, spent } = expectTruthful(problem, options, best);
      expect(status).toBe(best === Infinity ? 'infeasible' : 'optimal');
      expect(expectTruthful(problem, { ...options, firstOnly: true }, best).status).not.toBe('unknown');
      for (const share of [0, 0.6, 0.8, 0.95])
        expectTruthful(problem, { ...options, budget: spent * share }, best);
    }, 400);
  });

  it('does at least as well as a valid hint at the first try', async () => {
    await forAll((problem, { minimize }) => {
      const hint = solve(problem, { minimize }).starts;
      if (!hint) return;
      const { starts } = solve(problem, { minimize, hint, firstOnly: true });
      expect(objective(problem, starts!, { minimize })).toBe(objective(problem, hint, { minimize }));
    }, 500);
  });

  it('gives the same answer every time', async () => {
    await forAll((problem, options) => {
      expect(solve(problem, options)).toEqual(solve(problem, options));
    }, 100);
  });
});
