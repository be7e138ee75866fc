import {createQueryHook, sameJob} from '../cache';
import {listOutdatedSignatureIds} from './signing';

export const useOutdatedSignatures = createQueryHook(
  'outdatedSignatures',
  listOutdatedSignatureIds,
  sameJob,
);
