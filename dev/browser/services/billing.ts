import {
  ServiceError,
  type BillingService,
  type PurchaseResult,
} from '../../../src/services/index.ts';
import {deviceState, setDeviceState} from '../stateStore.ts';
import {waitMs} from './delay.ts';

const PRICE = '€29.99';
const SLOW_STORE_DELAY_MS = 3000;
const PURCHASED = {status: 'purchased', token: 'local-purchase-token'} as const;

const requestStoreStatus = async (): Promise<PurchaseResult['status']> => {
  const {connected, purchaseResult} = deviceState.getValue();
  if (!connected) {
    return 'unavailable';
  }
  if (purchaseResult === 'refused') {
    throw new ServiceError('failed', 'The device state has purchaseResult "refused"');
  }
  if (purchaseResult === 'slow') {
    await waitMs(SLOW_STORE_DELAY_MS);
    return 'purchased';
  }
  return purchaseResult;
};

export const billing: BillingService = {
  getPrice: async () => {
    const {connected, ownsPro} = deviceState.getValue();
    if (!connected) {
      return {status: 'unavailable'};
    }
    return ownsPro ? PURCHASED : {status: 'available', price: PRICE};
  },
  buy: async () => {
    const status = await requestStoreStatus();
    if (status !== 'purchased') {
      return {status};
    }
    await setDeviceState({ownsPro: true});
    return PURCHASED;
  },
  restore: async () => {
    if ((await requestStoreStatus()) === 'unavailable') {
      return {status: 'unavailable'};
    }
    return deviceState.getValue().ownsPro ? PURCHASED : {status: 'cancelled'};
  },
};
