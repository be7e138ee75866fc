import {useIsFocused} from '@react-navigation/native';
import type {FC, ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {Page, TopBar} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {useStack} from '../routes';

interface Props {
  title: string;
  subtitle?: string | null;
  leave?: 'back' | 'close';
  dark?: boolean;
  /** At the right of the top bar. */
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

const LightStatusBar: FC = () => (useIsFocused() ? <StatusBar barStyle="light-content" /> : null);

/** The frame of every screen that lies above the tabs. */
const DetailShell: FC<Props> = ({
  title,
  subtitle,
  leave = 'back',
  dark,
  actions,
  footer,
  children,
}) => {
  const {t} = useLocale();
  const navigation = useStack();
  return (
    <Page dark={dark} footer={footer}>
      {dark && <LightStatusBar />}
      <TopBar
        {...{title, subtitle, dark}}
        leave={{
          kind: leave,
          label: t(leave === 'back' ? 'common.back' : 'common.close'),
          onPress: navigation.goBack,
        }}>
        {actions}
      </TopBar>
      {children}
    </Page>
  );
};

export default DetailShell;
