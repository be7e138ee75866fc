import type {FC} from 'react';
import {RotateCcw, Star} from '../../../components/icons';
import {ListRow, Notice} from '../../../components/ui';
import {useRuntime, useSetting} from '../../../hooks/runtime';
import {useJobQuota} from '../../../hooks/useJobQuota';
import {useLocale} from '../../../hooks/useLocale';
import {useStack} from '../../routes';
import {usePurchase} from '../../upgrade/usePurchase';
import SettingsGroup from './SettingsGroup';

const ProGroup: FC = () => {
  const {t} = useLocale();
  const {billing} = useRuntime().services;
  const navigation = useStack();
  const isPro = useSetting('isPro');
  const {usageText} = useJobQuota();
  const {busy, failureKey, runOperation} = usePurchase();
  return (
    <>
      <SettingsGroup title={t('pro.title')}>
        <ListRow
          icon={Star}
          title={isPro ? t('pro.active') : t('pro.unlock')}
          detail={usageText}
          onPress={() => navigation.navigate('Upgrade')}
        />
        {billing && (
          <ListRow
            icon={RotateCcw}
            title={t('pro.restore')}
            detail={busy ? t('pro.waiting') : null}
            onPress={() => runOperation(billing, 'restore')}
          />
        )}
      </SettingsGroup>
      {failureKey && <Notice tone="red" text={t(failureKey)} />}
    </>
  );
};

export default ProGroup;
