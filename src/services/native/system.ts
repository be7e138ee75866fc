import NetInfo from '@react-native-community/netinfo';
import {AppState, BackHandler, I18nManager, Platform, Settings} from 'react-native';
import {getVersion} from 'react-native-device-info';
import type {SystemService} from '../device';

const locales = (): string[] => {
  if (Platform.OS === 'ios') {
    return Settings.get('AppleLanguages') ?? [];
  }
  const {localeIdentifier} = I18nManager.getConstants();
  return localeIdentifier ? [localeIdentifier] : [];
};

export const createSystem = (): SystemService => {
  // Left alone, NetInfo asks a Google server every minute on iOS. A second `configure`, or one of
  // its hooks with options, brings that back, so no other file imports it.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    appVersion: getVersion(),
    now: () => Date.now(),
    // Subtracting keeps UTC at 0, where negating gives -0.
    utcOffset: time => 0 - new Date(time).getTimezoneOffset(),
    locales,
    onConnection: listener =>
      NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
    onPhase: listener => {
      const subscription = AppState.addEventListener('change', state =>
        listener(state === 'active' || state === 'background' ? state : 'inactive'),
      );
      return () => subscription.remove();
    },
    onBack: listener => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
      return () => subscription.remove();
    },
  };
};
