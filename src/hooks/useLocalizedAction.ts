import {useCallback} from 'react';
import {useToast} from '../components/ui';
import {describeError} from '../data/describeError';
import type {Translate} from '../i18n/locale';
import {useExclusiveAction, type Action} from './useExclusiveAction';

export const useLocalizedErrorToast = (t: Translate): ((error: unknown) => void) => {
  const showToast = useToast();
  return useCallback(
    error => showToast({tone: 'red', text: describeError(error, t)}),
    [t, showToast],
  );
};

/** An exclusive action whose errors appear as a toast in the language of `t`. */
export const useLocalizedAction = (t: Translate): Action =>
  useExclusiveAction(useLocalizedErrorToast(t));
