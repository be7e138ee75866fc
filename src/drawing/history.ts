export interface History<T> {
  past: readonly T[];
  present: T;
  future: readonly T[];
}

export const createHistory = <T>(present: T): History<T> => ({past: [], present, future: []});

export const pushState = <T>({past, present}: History<T>, next: T): History<T> => ({
  past: [...past, present],
  present: next,
  future: [],
});

export const undo = <T>(history: History<T>): History<T> => {
  const {past, present, future} = history;
  return past.length === 0
    ? history
    : {past: past.slice(0, -1), present: past[past.length - 1] as T, future: [present, ...future]};
};

export const redo = <T>(history: History<T>): History<T> => {
  const {past, present, future} = history;
  return future.length === 0
    ? history
    : {past: [...past, present], present: future[0] as T, future: future.slice(1)};
};
