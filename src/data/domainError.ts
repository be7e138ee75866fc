import type {Catalogue} from '../i18n/languages';

export type DomainErrorCode = keyof Catalogue['errors'];

/** One of the app's own rules said no. The code names its message in the catalogues. */
export class DomainError extends Error {
  readonly code: DomainErrorCode;
  /** Fills the message's placeholders. */
  readonly values: Record<string, string | number>;

  constructor(code: DomainErrorCode, values: Record<string, string | number> = {}) {
    super(code);
    this.name = 'DomainError';
    this.code = code;
    this.values = values;
  }
}
