import {useIsFocused} from '@react-navigation/native';
import {useEffect, useReducer, type FC} from 'react';
import {ThemedText} from '../../../components/ui';
import {useRuntime} from '../../../hooks/runtime';
import type {TimeEntry} from '../../../types/job';
import {padTwoDigits} from '../../../utils/timestamp';
import {getElapsedMs, isRunning} from '../../../utils/workTime';

interface Props {
  entries: readonly TimeEntry[];
  variant: 'clock' | 'display';
}

const SECOND_MS = 1000;

/** The total as HH:MM:SS. It is the only component that re-renders every second. */
const ElapsedTime: FC<Props> = ({entries, variant}) => {
  const {repository} = useRuntime();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const isTicking = useIsFocused() && entries.some(isRunning);
  const elapsedMs = getElapsedMs(entries, repository.now());

  useEffect(() => {
    if (!isTicking) {
      return undefined;
    }
    // Aligned to the next full second, so that no digit is skipped.
    const timeout = setTimeout(forceRender, SECOND_MS - (elapsedMs % SECOND_MS));
    return () => clearTimeout(timeout);
  });

  const seconds = Math.floor(elapsedMs / SECOND_MS);
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return (
    <ThemedText role="timer" variant={variant} color="white" maxFontSizeMultiplier={1.3}>
      {parts.map(padTwoDigits).join(':')}
    </ThemedText>
  );
};

export default ElapsedTime;
