/** Handed to long work, which reports how far it is and stops early when asked to. */
export interface ProgressMonitor {
  report(done: number, total: number): void;
  isCancelled(): boolean;
}

export const NO_OP_MONITOR: ProgressMonitor = {report: () => undefined, isCancelled: () => false};

/** Works through the items one at a time. False if it was cancelled before the end. */
export const forEachWithProgress = async <T>(
  items: readonly T[],
  monitor: ProgressMonitor,
  work: (item: T) => Promise<unknown>,
): Promise<boolean> => {
  for (const [index, item] of items.entries()) {
    if (monitor.isCancelled()) {
      return false;
    }
    monitor.report(index, items.length);
    await work(item);
  }
  monitor.report(items.length, items.length);
  return true;
};
