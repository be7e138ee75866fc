import {useEffect, useState, type FC} from 'react';
import {ActivityIndicator} from 'react-native';
import {WifiOff} from '../../components/icons';
import {Button, Flex, Notice, ThemedText} from '../../components/ui';
import {useRuntime} from '../../hooks/runtime';
import {useErrorToast} from '../../hooks/useAction';
import {useLocale} from '../../hooks/useLocale';
import type {BillingService, PriceResult} from '../../services';
import {colors} from '../../theme';
import {withTimeout} from '../../utils/timeout';
import {usePurchase} from './usePurchase';

const PRICE_TIMEOUT_MS = 30_000;

const fetchPrice = (billing: BillingService): Promise<PriceResult> =>
  withTimeout(billing.getPrice(), PRICE_TIMEOUT_MS).catch(() => ({status: 'unavailable'}));

const PurchasePanel: FC<{billing: BillingService}> = ({billing}) => {
  const {t} = useLocale();
  const {system} = useRuntime().services;
  const showError = useErrorToast();
  const {busy, failureKey, runOperation, savePurchase} = usePurchase();
  const [isOnline, setIsOnline] = useState(true);
  const [retryCount, setRetryCount] = useState(0);
  const [priceResult, setPriceResult] = useState<PriceResult>();

  useEffect(() => system.onConnection(setIsOnline), [system]);

  useEffect(() => {
    let isCurrent = true;
    setPriceResult(undefined);
    fetchPrice(billing).then(result => {
      if (isCurrent) {
        setPriceResult(result);
      }
      if (result.status === 'purchased') {
        savePurchase(result.token).catch(showError);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, retryCount, savePurchase, showError]);

  const price = priceResult?.price;
  const isWaiting = busy || (isOnline && !priceResult);
  return (
    <>
      {!isOnline && <Notice tone="amber" icon={WifiOff} text={t('pro.offline')} />}
      {isOnline && priceResult?.status === 'unavailable' && (
        <Notice tone="red" text={t('pro.unavailable')}>
          <Button label={t('common.retry')} onPress={() => setRetryCount(retryCount + 1)} />
        </Notice>
      )}
      {failureKey && <Notice tone="red" text={t(failureKey)} />}
      {isWaiting && (
        <Flex row gap="sm">
          <ActivityIndicator aria-hidden color={colors.primary} />
          <ThemedText color="secondary">{t('pro.waiting')}</ThemedText>
        </Flex>
      )}
      <Button
        large
        variant="primary"
        label={price ? t('pro.buyFor', {price}) : t('pro.buy')}
        disabled={!price || !isOnline || busy}
        onPress={() => runOperation(billing, 'buy')}
      />
      <Button
        label={t('pro.restore')}
        disabled={!isOnline || busy}
        onPress={() => runOperation(billing, 'restore')}
      />
    </>
  );
};

export default PurchasePanel;
