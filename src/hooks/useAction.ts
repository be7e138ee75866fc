import type {Action} from './useExclusiveAction';
import {useLocale} from './useLocale';
import {useLocalizedAction, useLocalizedErrorToast} from './useLocalizedAction';

export const useErrorToast = (): ((error: unknown) => void) =>
  useLocalizedErrorToast(useLocale().t);

/** `useLocalizedAction` in the app language. */
export const useAction = (): Action => useLocalizedAction(useLocale().t);
