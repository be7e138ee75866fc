import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useDialogs} from './useDialogs';
import {useLocale} from './useLocale';

/** Leaves without being stopped: back, or by the navigation that is handed in. */
export type Leave = (navigate?: () => void) => void;

/** While `held`, button, swipe and Android's Back all go through `mayLeave`. */
export const useNavigationBlocker = (held: boolean, mayLeave: () => Promise<boolean>): Leave => {
  const navigation = useNavigation();
  const state = useRef<'holding' | 'asking' | 'leaving'>('holding');

  usePreventRemove(held, async ({data}) => {
    if (state.current === 'holding') {
      state.current = 'asking';
      state.current = (await mayLeave()) ? 'leaving' : 'holding';
    }
    if (state.current === 'leaving') {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = navigation.goBack) => {
    if (state.current !== 'leaving') {
      state.current = 'leaving';
      navigate();
    }
  };
};

/** Asks before unsaved work is discarded. */
export const useLeaveGuard = (unsaved: boolean): Leave => {
  const {t} = useLocale();
  const {confirmDestructive} = useDialogs();
  return useNavigationBlocker(unsaved, () =>
    confirmDestructive({
      title: t('form.discardTitle'),
      text: t('form.discardText'),
      action: t('common.discard'),
      keep: t('form.keepEditing'),
    }),
  );
};
