import {useDialogs} from './useDialogs';
import {useLocale} from './useLocale';
import {useNavigationBlocker, type LeaveScreen} from './useNavigationBlocker';

/** Asks for confirmation before the screen closes while `isDirty`. */
export const useLeaveGuard = (isDirty: boolean): LeaveScreen => {
  const {t} = useLocale();
  const {confirmDestructive} = useDialogs(t);
  return useNavigationBlocker(isDirty, () =>
    confirmDestructive({
      title: t('form.discardTitle'),
      text: t('form.discardText'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('form.keepEditing'),
    }),
  );
};
