export const appendCount = (label: string, count: number): string =>
  count > 0 ? `${label} · ${count}` : label;
