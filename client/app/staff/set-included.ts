/** Returns a copy of `items` that contains `item` once if `isIncluded`, and otherwise not at all. */
export function setIncluded<Item>(items: Item[], item: Item, isIncluded: boolean): Item[] {
  const otherItems = items.filter((candidate) => candidate !== item);
  return isIncluded ? [...otherItems, item] : otherItems;
}
