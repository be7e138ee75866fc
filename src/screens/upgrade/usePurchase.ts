import {useCallback, useState} from 'react';
import {useRuntime} from '../../hooks/runtime';
import {useAction} from '../../hooks/useAction';
import type {BillingService, PurchaseResult} from '../../services';

type Operation = 'buy' | 'restore';

const FAILURE_KEYS = {
  buy: {cancelled: 'pro.cancelled', unavailable: 'pro.unavailable', rejected: 'pro.refused'},
  restore: {
    cancelled: 'pro.nothingToRestore',
    unavailable: 'pro.unavailable',
    rejected: 'pro.unavailable',
  },
} as const;

type FailureKey = (typeof FAILURE_KEYS)[Operation]['cancelled' | 'unavailable' | 'rejected'];

interface Purchase {
  busy: boolean;
  /** The message for the last operation, if it did not unlock Pro. */
  failureKey: FailureKey | null;
  /** Only ever sets `isPro` to true, so a failed restore cannot clear it. */
  runOperation(billing: BillingService, operation: Operation): Promise<void>;
  savePurchase(token: PurchaseResult['token']): Promise<void>;
}

export const usePurchase = (): Purchase => {
  const {saveSettings} = useRuntime();
  const {run, busy} = useAction();
  const [failureKey, setFailureKey] = useState<FailureKey | null>(null);

  const savePurchase = useCallback<Purchase['savePurchase']>(
    token => saveSettings({isPro: true, purchaseToken: token ?? null}),
    [saveSettings],
  );

  const runOperation: Purchase['runOperation'] = (billing, operation) =>
    run(async () => {
      setFailureKey(null);
      const result = await billing[operation]().catch(() => ({status: 'rejected' as const}));
      if (result.status === 'purchased') {
        await savePurchase(result.token);
      } else {
        setFailureKey(FAILURE_KEYS[operation][result.status]);
      }
    });

  return {busy, failureKey, runOperation, savePurchase};
};
