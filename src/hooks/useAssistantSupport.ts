import {useEffect, useState} from 'react';
import type {Locale} from '../i18n/locale';
import {useRuntime, useSetting} from './runtime';

/** Whether the on-device model can write in the language of `locale`. False while unknown. */
export const useAssistantSupport = (locale: Locale): boolean => {
  const {assistant} = useRuntime().services;
  const {code} = locale.language;
  const [supportByLanguage, setSupportByLanguage] = useState<Record<string, boolean>>({});
  useEffect(() => {
    assistant
      .isSupported(code)
      .catch(() => false)
      .then(isSupported => setSupportByLanguage(previous => ({...previous, [code]: isSupported})));
  }, [assistant, code]);
  return supportByLanguage[code] ?? false;
};

/** Supported by the device and unlocked by Pro. */
export const useAssistantAccess = (locale: Locale): boolean => {
  const isPro = useSetting('isPro');
  return useAssistantSupport(locale) && isPro;
};
