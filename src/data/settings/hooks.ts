import type {Logo} from '../../types/report';
import {createQueryHook} from '../cache';
import {readLogo} from './logo';

export const useLogo = createQueryHook<void, Logo | null>('logo', readLogo);
