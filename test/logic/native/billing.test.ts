import {createBilling} from '../../../src/services/native/billing';

const failing = () => Promise.reject(new Error('The store did not answer'));
const OFFLINE = {displayPrice: failing, syncPurchases: failing};
const OWNED = {status: 'purchased', token: '2000001'};

const billing = (store = {}) =>
  createBilling({
    displayPrice: async () => '29,99 €',
    ownedToken: async () => null,
    purchase: async () => OWNED.token,
    syncPurchases: async () => {},
    ...store,
  });

test("the price is the store's, and a purchase gives its token", async () => {
  expect(await billing().getPrice()).toEqual({status: 'available', price: '29,99 €'});
  expect(await billing().buy()).toEqual(OWNED);
});

test('a cancelled or pending payment does not unlock, and a refused one rejects', async () => {
  expect(await billing({purchase: async () => null}).buy()).toEqual({status: 'cancelled'});
  await expect(billing({purchase: failing}).buy()).rejects.toMatchObject({code: 'failed'});
});

test.each(['getPrice', 'buy', 'restore'])('%s is unavailable without the store', async call => {
  expect(await billing(OFFLINE)[call]()).toEqual({status: 'unavailable'});
});

test.each(['getPrice', 'restore'])('%s finds a known purchase without the store', async call => {
  expect(await billing({...OFFLINE, ownedToken: async () => OWNED.token})[call]()).toEqual(OWNED);
});

test('restoring on an account that bought nothing does not unlock', async () => {
  expect(await billing().restore()).toEqual({status: 'cancelled'});
});
