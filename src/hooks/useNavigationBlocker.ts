import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

/** Bypasses the blocker and calls `navigate`, which defaults to `goBack`. */
export type LeaveScreen = (navigate?: () => void) => void;

/** While `isBlocking`, the back button, the back swipe and Android's Back wait for `confirmLeave`. */
export const useNavigationBlocker = (
  isBlocking: boolean,
  confirmLeave: () => Promise<boolean>,
): LeaveScreen => {
  const navigation = useNavigation();
  const state = useRef<'idle' | 'confirming' | 'leaving'>('idle');

  usePreventRemove(isBlocking, async ({data}) => {
    if (state.current === 'idle') {
      state.current = 'confirming';
      state.current = (await confirmLeave()) ? 'leaving' : 'idle';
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
