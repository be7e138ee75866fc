import {failureOf} from './failures';

/** The document library rejects when the user closes its dialog. */
export const nullIfCancelled = <T>(dialog: Promise<T>): Promise<T | null> =>
  dialog.catch((error: unknown) => {
    if (failureOf(error).code === 'OPERATION_CANCELED') {
      return null;
    }
    throw error;
  });
