import {useCallback, useRef, useState} from 'react';
import {useToast} from '../components/ui';
import {describeError} from '../data/describeError';
import {useLocale} from './useLocale';

export interface Action {
  /** Ignores a second tap while the first is under way, and shows the cause of a failure. */
  run(work: () => Promise<unknown>): Promise<void>;
  busy: boolean;
}

export const useFailureToast = (): ((error: unknown) => void) => {
  const {t} = useLocale();
  const toast = useToast();
  return useCallback(error => toast({tone: 'red', text: describeError(error, t)}), [t, toast]);
};

export const useAction = (): Action => {
  const showFailure = useFailureToast();
  const [busy, setBusy] = useState(false);
  // Two taps can arrive before the render that `busy` causes.
  const running = useRef(false);

  const run = useCallback(
    async (work: () => Promise<unknown>) => {
      if (running.current) {
        return;
      }
      running.current = true;
      setBusy(true);
      try {
        await work();
      } catch (error) {
        showFailure(error);
      } finally {
        running.current = false;
        setBusy(false);
      }
    },
    [showFailure],
  );
  return {run, busy};
};
