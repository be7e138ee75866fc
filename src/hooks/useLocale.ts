import {useTranslation} from 'react-i18next';
import {getLocale, type Locale} from '../i18n/locale';
import type {Job} from '../types/job';
import {useSetting} from './runtime';

/** The technician's language. */
export const useLocale = (): Locale => getLocale(useTranslation().i18n.language);

/** The language of all that this job's customer reads. */
export const useReportLocale = (job: Pick<Job, 'reportLanguage'>): Locale => {
  const fallback = useSetting('reportLanguage');
  return getLocale(job.reportLanguage ?? fallback);
};

/** Says that typed text is not translated, where the two languages differ. */
export const useAsTypedHint = (job: Pick<Job, 'reportLanguage'>): string | undefined => {
  const {t, language} = useLocale();
  const theirs = useReportLocale(job).language;
  return theirs === language ? undefined : t('languages.asTyped', {language: theirs.name});
};
