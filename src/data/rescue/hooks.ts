import {createQueryHook} from '../cache';
import {countRescued} from './rescue';

export const useRescuedCount = createQueryHook<void, number>('rescuedCount', countRescued);
