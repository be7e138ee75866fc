import {useSyncExternalStore} from 'react';
import type {Unsubscribe} from '../../src/services/index.ts';

export interface Observable<T> {
  getValue(): T;
  /** Notifies the listeners only if `value` differs from the current one. */
  setValue(value: T): void;
  subscribe(listener: (value: T, previousValue: T) => void): Unsubscribe;
}

export const createObservable = <T>(initialValue: T): Observable<T> => {
  const listeners = new Set<(value: T, previousValue: T) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: value => {
      const previousValue = currentValue;
      currentValue = value;
      if (value !== previousValue) {
        [...listeners].forEach(listener => listener(value, previousValue));
      }
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};

export const useObservable = <T>({subscribe, getValue}: Observable<T>): T =>
  useSyncExternalStore(subscribe, getValue);
