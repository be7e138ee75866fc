import {useEffect, useEffectEvent, useState, type FC} from 'react';
import {Keyboard, StatusBar, StyleSheet, View} from 'react-native';
import {Lock} from '../../components/icons';
import {Button, EmptyView, Page, ScrollContainer} from '../../components/ui';
import {useRuntime} from '../../hooks/runtime';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useLocale} from '../../hooks/useLocale';

const LockScreen: FC<{onUnlock(): void}> = ({onUnlock}) => {
  const {t} = useLocale();
  const {authenticator} = useRuntime().services;
  const [hasFailed, setHasFailed] = useState(false);
  const {run, busy} = useExclusiveAction(() => setHasFailed(true));

  const authenticate = async (): Promise<void> => {
    // A failed check counts as secure, so that only a removed passcode skips the prompt.
    const isDeviceSecure = await authenticator.isDeviceSecure().catch(() => true);
    if (
      !isDeviceSecure ||
      (await authenticator.prompt({message: t('lock.prompt'), cancel: t('common.cancel')}))
    ) {
      onUnlock();
    } else {
      setHasFailed(true);
    }
  };

  // Prompts once. The prompt itself changes the app state, so prompting on each resume would loop.
  const handleMount = useEffectEvent(() => {
    Keyboard.dismiss();
    run(authenticate);
  });
  useEffect(() => handleMount(), []);

  return (
    <View role="dialog" aria-modal aria-label={t('lock.locked')} style={StyleSheet.absoluteFill}>
      <StatusBar barStyle="dark-content" />
      <Page
        footer={
          <Button
            grow
            large
            variant="primary"
            label={t('lock.unlock')}
            busy={busy}
            onPress={() => run(authenticate)}
          />
        }>
        <ScrollContainer>
          <EmptyView
            icon={Lock}
            title={t('lock.locked')}
            text={hasFailed ? t('lock.failed') : undefined}
          />
        </ScrollContainer>
      </Page>
    </View>
  );
};

export default LockScreen;
