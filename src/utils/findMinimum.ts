/** Returns the first item with the lowest cost. `items` is not empty. */
export function findMinimum<Item>(
  items: readonly Item[],
  computeCost: (item: Item) => number,
): Item {
  let bestItem = items[0];
  let bestCost = Infinity;
  for (const item of items) {
    const cost = computeCost(item);
    if (cost < bestCost) {
      bestItem = item;
      bestCost = cost;
    }
  }
  return bestItem;
}
