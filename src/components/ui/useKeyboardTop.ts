import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

// Android has no `will` events.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

/** The y coordinate of the keyboard's top edge, or undefined while it is hidden. */
export const useKeyboardTop = (): number | undefined => {
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, event => {
        Keyboard.scheduleLayoutAnimation(event);
        setKeyboardTop(event.endCoordinates.screenY);
      }),
      Keyboard.addListener(HIDE_EVENT, event => {
        Keyboard.scheduleLayoutAnimation(event);
        setKeyboardTop(undefined);
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return keyboardTop;
};
