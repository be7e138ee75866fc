import type {FC} from 'react';
import {CircleCheck, Plus, Star} from '../../components/icons';
import {
  Button,
  EmptyView,
  Flex,
  Notice,
  Panel,
  ScrollContainer,
  ThemedText,
} from '../../components/ui';
import {useRuntime, useSetting} from '../../hooks/runtime';
import {useAssistantSupport} from '../../hooks/useAssistantSupport';
import {useJobQuota} from '../../hooks/useJobQuota';
import {useLocale, useReportLocale} from '../../hooks/useLocale';
import {colors, size} from '../../theme';
import {FREE_JOB_LIMIT} from '../../types/job';
import {isPresent} from '../../utils/collections';
import {useStack} from '../routes';
import DetailShell from '../shared/DetailShell';
import PurchasePanel from './PurchasePanel';

const UpgradeScreen: FC = () => {
  const {t} = useLocale();
  const {billing} = useRuntime().services;
  const navigation = useStack();
  const isPro = useSetting('isPro');
  const {canCreate} = useJobQuota();
  const hasAssistant = useAssistantSupport(useReportLocale({reportLanguage: null}));
  const benefits = [
    t('pro.unlimitedJobs'),
    hasAssistant && t('pro.assistant'),
    t('pro.noAccount'),
  ].filter(isPresent);

  return (
    <DetailShell title={t('pro.title')} leave="close">
      <ScrollContainer>
        <EmptyView
          icon={Star}
          tone={isPro ? 'green' : 'blue'}
          title={isPro ? t('pro.active') : t('pro.headline')}
          text={canCreate ? undefined : t('pro.limitReached', {limit: FREE_JOB_LIMIT})}
        />
        <Panel>
          {benefits.map(benefit => (
            <Flex key={benefit} row gap="md">
              <CircleCheck size={size.icon} color={colors.primary} />
              <ThemedText variant="strong">{benefit}</ThemedText>
            </Flex>
          ))}
        </Panel>
        {isPro && (
          <Button
            large
            variant="primary"
            icon={Plus}
            label={t('jobs.new')}
            onPress={() => navigation.replace('NewJob')}
          />
        )}
        {!isPro &&
          (billing ? <PurchasePanel billing={billing} /> : <Notice text={t('pro.noBilling')} />)}
      </ScrollContainer>
    </DetailShell>
  );
};

export default UpgradeScreen;
