import type {KeyValueService} from '../storage';
import {guard, type Guard} from './failures';

export const createKeyValue = (storage: KeyValueService, writing: Guard): KeyValueService => ({
  getItem: key => guard(() => storage.getItem(key)),
  setItem: (key, value) => writing(() => storage.setItem(key, value)),
  removeItem: key => writing(() => storage.removeItem(key)),
});
