/** Groups `elements` by key, in order of first appearance. Node 20, on which the tests also run, has no `Map.groupBy`. */
export function groupBy<Element, Key>(
  elements: Iterable<Element>,
  getKey: (element: Element) => Key,
): Map<Key, Element[]> {
  const groups = new Map<Key, Element[]>();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) group.push(element);
    else groups.set(key, [element]);
  }
  return groups;
}
