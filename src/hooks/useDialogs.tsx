import {CircleQuestionMark, Info, Trash2, type IconComponent} from '../components/icons';
import {Button, Dialog, useShowOverlay, type ButtonVariant} from '../components/ui';
import type {Translate} from '../i18n/locale';
import type {Tone} from '../theme';

interface DialogContent {
  title: string;
  text?: string;
  icon?: IconComponent;
  tone?: Tone;
}

interface DialogButton<T> {
  value: T;
  label: string;
  variant?: ButtonVariant;
}

export interface Dialogs {
  /** Resolves to the pressed button's `value`, or null on Android's Back. */
  showQuestion<T>(content: DialogContent, buttons: readonly DialogButton<T>[]): Promise<T | null>;
  confirmDestructive(
    content: DialogContent & {confirmLabel?: string; cancelLabel?: string},
  ): Promise<boolean>;
  showMessage(content: DialogContent): Promise<unknown>;
}

/** `t` sets the language of the default button labels. */
export const useDialogs = (t: Translate): Dialogs => {
  const showOverlay = useShowOverlay();

  const showQuestion = <T,>(
    content: DialogContent,
    buttons: readonly DialogButton<T>[],
  ): Promise<T | null> =>
    showOverlay<T>(close => (
      <Dialog
        icon={CircleQuestionMark}
        {...content}
        onDismiss={() => close(null)}
        buttons={buttons.map(({value, ...button}) => (
          <Button key={button.label} {...button} grow large onPress={() => close(value)} />
        ))}
      />
    ));

  return {
    showQuestion,
    confirmDestructive: async ({
      confirmLabel = t('common.delete'),
      cancelLabel = t('common.cancel'),
      ...content
    }) => {
      const answer = await showQuestion({icon: Trash2, tone: 'red', ...content}, [
        {value: false, label: cancelLabel},
        {value: true, label: confirmLabel, variant: 'danger'},
      ]);
      return answer === true;
    },
    showMessage: content =>
      showQuestion({icon: Info, ...content}, [
        {value: null, label: t('common.ok'), variant: 'primary'},
      ]),
  };
};
