import { expect, test } from 'vitest';
import { scaleAmount } from '../quantity/index.ts';
import vectors from '../testing/rule-vectors.json' with { type: 'json' };
import { linesOf, manualItemSchema, shortenName } from './index.ts';

let count = 0;
const item = (fields) => ({
  id: String(count++),
  name: { en: 'egg', ja: '卵' },
  category: 'dairy_eggs',
  ingredientId: 'egg',
  quantity: 2,
  unit: 'piece',
  checked: false,
  ...fields,
});

test.each(vectors.merge)('$id: $note', ({ additions, shown, expected }) => {
  const amounts = additions.map(scaleAmount);
  expect(amounts.map(({ quantity }) => quantity)).toEqual(shown);
  expect(linesOf(amounts.map(item))).toMatchObject([{ quantity: expected }]);
});

test('adding to a ticked line does not hide what is still to buy', () => {
  expect(linesOf([item({ checked: true }), item({ quantity: 3 })])).toMatchObject([
    { quantity: 5, checked: false, checkedQuantity: 2 },
  ]);
});

test('other units and manual items stay apart, in category order', () => {
  const manual = { ingredientId: undefined, category: 'produce' };
  expect(
    linesOf([item({}), item({ unit: 'g' }), item(manual), item(manual)]).map(({ category }) => category),
  ).toEqual(['produce', 'produce', 'dairy_eggs', 'dairy_eggs']);
});

test('a typed quantity is optional but must be a number, and long names are shortened', () => {
  const parse = (quantity) =>
    manualItemSchema.safeParse({ name: '卵', quantity, unit: 'g', category: 'other' });
  expect(parse('２００').data.quantity).toBe(200);
  expect(parse('').success).toBe(true);
  expect(parse('200あ').success).toBe(false);
  expect([...shortenName('🍝'.repeat(61))]).toHaveLength(60);
});
