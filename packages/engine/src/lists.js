const compare = (a, b) => (a < b ? -1 : Number(a > b));

/** A sorted copy. Keys compare with `<`, so no locale can change the order. */
export const sortedBy = (items, ...keys) =>
  [...items].sort((a, b) => {
    for (const key of keys) {
      const order = compare(key(a), key(b));
      if (order) return order;
    }
    return 0;
  });

/** Blocks by start, with ties in the same order on every device. */
export const earliestFirst = (blocks) =>
  sortedBy(
    blocks,
    (block) => block.start,
    (block) => block.id,
  );

export const groupedBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

export const indexedById = (records) =>
  new Map(records.map((record) => [record.id, record]));

export const findById = (records, id) =>
  records.find((record) => record.id === id);

/** `records` with each of `changed` added, or put in place of its namesake. */
export const upserted = (records, changed = []) => [
  ...indexedById([...records, ...changed]).values(),
];

export const sumOf = (items, valueOf) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

/** `compute`, remembering its result for each key. */
export const memoized = (compute) => {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key);
  };
};

export const medianOf = (numbers) => {
  const sorted = sortedBy(numbers, (number) => number);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
};

export const chunksOf = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
