import { CATEGORIES, type Category, type Dish } from '../catalogue/index.ts';
import type { Unit } from '../quantity/index.ts';
import type { Localized } from '../text/index.ts';

/** One addition to a list. It keeps its own copy of names, so that it outlives changes to the catalogue. */
export interface NewItem {
  name: Localized;
  category: Category;
  ingredientId?: string;
  quantity?: number;
  unit?: Unit;
  counter?: string;
  sourceRecipeId?: string;
  sourceTitle?: Localized;
}

export interface ListItem extends NewItem {
  id: string;
  checked: boolean;
}

/** What the cook sees: all the items of one ingredient and unit. */
export interface Line extends Pick<NewItem, 'name' | 'category' | 'quantity' | 'unit' | 'counter'> {
  key: string;
  items: ListItem[];
  checked: boolean;
  /** How much of an unticked line was ticked before more was added. */
  checkedQuantity: number;
}

export function itemsOfDish({ recipeId, rows }: Dish, sourceTitle: Localized): NewItem[] {
  return rows
    .filter(({ bought }) => bought)
    .map(({ shopName, category, ingredientId, quantity, unit, counter }) => ({
      name: shopName,
      category,
      ingredientId,
      quantity,
      unit,
      counter,
      sourceRecipeId: recipeId,
      sourceTitle,
    }));
}

/** Sums the amounts as they were shown, without rounding again, and without the noise of doubles. */
const total = (items: ListItem[]): number =>
  Number(items.reduce((sum, { quantity = 0 }) => sum + quantity, 0).toFixed(6));

/** In category order, then in the order added. Manual items never merge. */
export function linesOf(items: readonly ListItem[]): Line[] {
  const groups = new Map<string, [ListItem, ...ListItem[]]>();
  for (const item of items) {
    const key = item.ingredientId ? `${item.ingredientId} ${item.unit}` : item.id;
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  const lines = [...groups].map(([key, group]): Line => {
    const { name, category, quantity, unit, counter } = group[0];
    const checked = group.every((item) => item.checked);
    const checkedQuantity = checked ? 0 : total(group.filter((item) => item.checked));
    return {
      key,
      name,
      category,
      unit,
      counter,
      quantity: quantity && total(group),
      items: group,
      checked,
      checkedQuantity,
    };
  });
  return CATEGORIES.flatMap((category) => lines.filter((line) => line.category === category));
}
