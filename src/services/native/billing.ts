import type {BillingService, PurchaseResult} from '../pro';
import {guard} from './failures';
import type {Spec} from './specs/NativeChalklineBilling';

const PRODUCT_ID = 'app.chalkline.pro';

const resultOf = (token: string | null): PurchaseResult =>
  token ? {status: 'purchased', token} : {status: 'cancelled'};

export const createBilling = (store: Spec): BillingService => {
  const priceIfOffered = (): Promise<string | null> =>
    store.displayPrice(PRODUCT_ID).catch(() => null);

  return {
    getPrice: () =>
      guard(async () => {
        const token = await store.ownedToken(PRODUCT_ID);
        if (token) {
          return {status: 'purchased', token};
        }
        const price = await priceIfOffered();
        return price ? {status: 'available', price} : {status: 'unavailable'};
      }),
    buy: () =>
      guard(async () =>
        (await priceIfOffered())
          ? resultOf(await store.purchase(PRODUCT_ID))
          : {status: 'unavailable'},
      ),
    restore: () =>
      guard(async () => {
        const isReached = await store.syncPurchases().then(
          () => true,
          () => false,
        );
        const token = await store.ownedToken(PRODUCT_ID);
        return token || isReached ? resultOf(token) : {status: 'unavailable'};
      }),
  };
};
