export function identityOrder(count: number): Int32Array {
  return new Int32Array(count).map((_, index) => index);
}

/**
 * Sorts indices by rising key, and returns the units of work that it took. Keys change little between two steps
 * of the search, so insertion is nearly linear. It is also stable, which not every engine's own sort is.
 */
export function sortByKey(order: Int32Array, keys: Int32Array): number {
  const count = order.length;
  let work = count;
  let highest = -Infinity;
  for (let index = 0; index < count; index++) {
    const item = order[index]!;
    const key = keys[item]!;
    if (key >= highest) {
      highest = key;
      continue;
    }
    let place = index;
    for (; place > 0 && keys[order[place - 1]!]! > key; place--) order[place] = order[place - 1]!;
    order[place] = item;
    work += index - place;
  }
  return work;
}
