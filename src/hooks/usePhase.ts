import {createContext, use, useEffect, useState} from 'react';
import type {AppPhase} from '../services';
import {useRuntime} from './runtime';

export const usePhase = (): AppPhase => {
  const {system} = useRuntime().services;
  const [phase, setPhase] = useState<AppPhase>('active');
  useEffect(() => system.onPhase(setPhase), [system]);
  return phase;
};

export const LockedContext = createContext(false);

export const useIsLocked = (): boolean => use(LockedContext);
