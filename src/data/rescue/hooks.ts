import {createQueryHook} from '../cache';
import {countRescued} from './rescue';

export const useRescuedFileCount = createQueryHook<void, number>('rescuedCount', countRescued);
