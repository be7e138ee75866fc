import type {FC, ReactNode} from 'react';
import {Page, TopBar} from '../../../components/ui';
import type {Locale} from '../../../i18n/locale';

interface Props {
  locale: Locale;
  title: string;
  stepNumber: 1 | 2;
  actions?: ReactNode;
  footer: ReactNode;
  onBack(): void;
  children: ReactNode;
}

const CustomerPage: FC<Props> = ({
  locale: {t},
  title,
  stepNumber,
  actions,
  footer,
  onBack,
  children,
}) => (
  <Page footer={footer}>
    <TopBar
      title={title}
      subtitle={t('customer.step', {step: stepNumber})}
      leave={{kind: 'back', label: t('common.back'), onPress: onBack}}>
      {actions}
    </TopBar>
    {children}
  </Page>
);

export default CustomerPage;
