import type {FC} from 'react';
import {Lock} from '../../../components/icons';
import {ListRow} from '../../../components/ui';
import {useRuntime, useSetting} from '../../../hooks/runtime';
import {useAction} from '../../../hooks/useAction';
import {useDialogs} from '../../../hooks/useDialogs';
import {useLocale} from '../../../hooks/useLocale';

const LockRow: FC = () => {
  const {t} = useLocale();
  const {
    services: {authenticator},
    saveSettings,
  } = useRuntime();
  const {run} = useAction();
  const {showMessage} = useDialogs(t);
  const lockEnabled = useSetting('lockEnabled');

  const toggleLock = async (): Promise<void> => {
    const isDeviceSecure = await authenticator.isDeviceSecure();
    if (!isDeviceSecure && !lockEnabled) {
      await showMessage({icon: Lock, title: t('lock.title'), text: t('lock.needsPasscode')});
      return;
    }
    // Without a device passcode no prompt can pass, so the lock is disabled without one.
    if (
      !isDeviceSecure ||
      (await authenticator.prompt({message: t('lock.confirmPrompt'), cancel: t('common.cancel')}))
    ) {
      await saveSettings({lockEnabled: !lockEnabled});
    }
  };

  return (
    <ListRow
      role="switch"
      icon={Lock}
      title={t('lock.title')}
      detail={t('lock.hint')}
      checked={lockEnabled}
      onPress={() => run(toggleLock)}
    />
  );
};

export default LockRow;
