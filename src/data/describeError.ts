import type {Translate} from '../i18n/locale';
import {ServiceError} from '../services';
import {DomainError} from './domainError';

export const isDiskFull = (error: unknown): boolean =>
  (error instanceof ServiceError && error.code === 'diskFull') ||
  (error instanceof DomainError && error.code === 'noSpace');

/** The cause of any failure, as a sentence for the user. */
export const describeError = (error: unknown, t: Translate): string => {
  if (error instanceof DomainError) {
    return t(`errors.${error.code}`, {replace: error.values});
  }
  return error instanceof ServiceError
    ? t(`serviceErrors.${error.code}`, {detail: error.message})
    : t('serviceErrors.failed');
};
