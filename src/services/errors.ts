export type ServiceErrorCode = 'denied' | 'diskFull' | 'unavailable' | 'failed';

/** What every service rejects with. Cancelling is a result, never an error. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string = code) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}
