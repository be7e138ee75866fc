import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useEffect, useEffectEvent, type FC} from 'react';
import {Download, FileText, Languages, Share2, Upload} from '../../components/icons';
import {ListRow, Page, ScrollContainer, ThemedText, TopBar} from '../../components/ui';
import {useRuntime, useSetting} from '../../hooks/runtime';
import {useAction} from '../../hooks/useAction';
import {useLocale} from '../../hooks/useLocale';
import {useIsLocked} from '../../hooks/usePhase';
import type {TabRoutes} from '../routes';
import CompanyGroup from './components/CompanyGroup';
import LanguageRow from './components/LanguageRow';
import LockRow from './components/LockRow';
import ProGroup from './components/ProGroup';
import SettingsGroup from './components/SettingsGroup';
import {useBackupActions} from './useBackupActions';

const SettingsScreen: FC<BottomTabScreenProps<TabRoutes, 'Settings'>> = ({navigation}) => {
  const {t, format} = useLocale();
  const {appVersion} = useRuntime().services.system;
  const {run, busy} = useAction();
  const {saveBackup, shareBackup, importBackup} = useBackupActions();
  const lastBackupAt = useSetting('lastBackupAt');
  const isLocked = useIsLocked();

  // Unlocking leads to the Jobs tab, unless a file picker or a backup is in progress here.
  const handleLock = useEffectEvent(() => {
    if (navigation.isFocused() && !busy) {
      navigation.navigate('Jobs');
    }
  });
  useEffect(() => {
    if (isLocked) {
      handleLock();
    }
  }, [isLocked]);

  return (
    <Page inTabs>
      <TopBar title={t('settings.title')} />
      <ScrollContainer>
        <CompanyGroup run={run} />
        <SettingsGroup title={t('languages.title')}>
          <LanguageRow settingKey="appLanguage" icon={Languages} title={t('languages.app')} />
          <LanguageRow
            settingKey="reportLanguage"
            icon={FileText}
            title={t('languages.defaultReport')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.security')}>
          <LockRow />
        </SettingsGroup>
        <SettingsGroup title={t('backup.title')} hint={t('backup.hint')}>
          <ListRow
            icon={Download}
            title={t('backup.save')}
            detail={
              lastBackupAt
                ? t('backup.last', {time: format.moment(lastBackupAt)})
                : t('backup.never')
            }
            onPress={() => run(saveBackup)}
          />
          <ListRow icon={Share2} title={t('backup.share')} onPress={() => run(shareBackup)} />
          <ListRow icon={Upload} title={t('backup.import')} onPress={() => run(importBackup)} />
        </SettingsGroup>
        <ProGroup />
        <ThemedText variant="caption" color="secondary" centred>
          {`${t('settings.version', {version: appVersion})}\n${t('settings.privacy')}`}
        </ThemedText>
      </ScrollContainer>
    </Page>
  );
};

export default SettingsScreen;
