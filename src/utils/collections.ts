export const groupBy = <T, K>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> => {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
};

export const splitIntoChunks = <T>(items: readonly T[], length: number): T[][] =>
  Array.from({length: Math.ceil(items.length / length)}, (_, index) =>
    items.slice(index * length, (index + 1) * length),
  );

export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const isPresent = <T>(value: T | null | undefined | false | ''): value is T =>
  Boolean(value);

export const toggleItem = <T>(items: readonly T[], item: T): T[] =>
  items.includes(item) ? items.filter(other => other !== item) : [...items, item];
