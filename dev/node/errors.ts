import {ServiceError} from '../../src/services/errors.ts';

const DISK_FULL_MESSAGE = /ENOSPC|disk is full/;

export const toServiceError = (error: unknown): ServiceError => {
  if (error instanceof ServiceError) {
    return error;
  }
  const {message = String(error)} = Object(error) as Partial<Error>;
  return new ServiceError(DISK_FULL_MESSAGE.test(message) ? 'diskFull' : 'failed', message);
};

/** Makes `operation` asynchronous and converts whatever it throws into a `ServiceError`. */
export const wrapErrors =
  <Args extends unknown[], Result>(
    operation: (...args: Args) => Result | Promise<Result>,
  ): ((...args: Args) => Promise<Result>) =>
  async (...args) => {
    try {
      return await operation(...args);
    } catch (error) {
      throw toServiceError(error);
    }
  };
