import {useEffect, useReducer} from 'react';
import {getDeviceTime} from '../../deviceState.ts';
import {useObservable} from '../observable.ts';
import {deviceState} from '../stateStore.ts';

const REFRESH_INTERVAL_MS = 1000;

export const useDeviceTime = (format: Intl.DateTimeFormatOptions): string => {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return new Date(getDeviceTime(useObservable(deviceState))).toLocaleString('en-GB', format);
};
