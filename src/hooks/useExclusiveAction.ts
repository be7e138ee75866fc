import {useCallback, useRef, useState} from 'react';

export interface Action {
  /** Runs `task` unless another is in progress. Never rejects. */
  run(task: () => Promise<unknown>): Promise<void>;
  busy: boolean;
}

/** Guards a control against double taps. A rejected task is passed to `onError`. */
export const useExclusiveAction = (onError: (error: unknown) => void): Action => {
  const [busy, setBusy] = useState(false);
  // Two taps can arrive before the render that `setBusy` schedules.
  const isRunning = useRef(false);

  const run = useCallback(
    async (task: () => Promise<unknown>) => {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      setBusy(true);
      try {
        await task();
      } catch (error) {
        onError(error);
      } finally {
        isRunning.current = false;
        setBusy(false);
      }
    },
    [onError],
  );
  return {run, busy};
};
