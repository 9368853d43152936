import { expect, test } from 'vitest';
import vectors from '../testing/rule-vectors.json' with { type: 'json' };
import { authenticityScore } from './index.ts';

test.each(vectors.score)('$id: $note', ({ swaps, expected }) => {
  expect(authenticityScore(swaps)).toBe(expected);
});
