import {CircleQuestionMark, Info, Trash2, type IconComponent} from '../components/icons';
import {Button, Dialog, useShowOverlay, type ButtonVariant} from '../components/ui';
import type {Tone} from '../theme';
import {useLocale} from './useLocale';

interface Message {
  title: string;
  text?: string;
  icon?: IconComponent;
  tone?: Tone;
}

interface Answer<T> {
  value: T;
  label: string;
  variant?: ButtonVariant;
}

export interface Dialogs {
  /** Null when dismissed with Android's Back. */
  showQuestion<T>(message: Message, answers: readonly Answer<T>[]): Promise<T | null>;
  /** Asks before something is lost. `action` is the label of the button that goes ahead. */
  confirmDestructive(message: Message & {action?: string; keep?: string}): Promise<boolean>;
  showMessage(message: Message): Promise<unknown>;
}

export const useDialogs = (): Dialogs => {
  const {t} = useLocale();
  const present = useShowOverlay();

  const showQuestion = <T,>(message: Message, answers: readonly Answer<T>[]): Promise<T | null> =>
    present<T>(close => (
      <Dialog
        icon={CircleQuestionMark}
        {...message}
        onDismiss={() => close(null)}
        buttons={answers.map(({value, ...button}) => (
          <Button key={button.label} {...button} grow large onPress={() => close(value)} />
        ))}
      />
    ));

  return {
    showQuestion,
    confirmDestructive: async ({
      action = t('common.delete'),
      keep = t('common.cancel'),
      ...message
    }) =>
      Boolean(
        await showQuestion({icon: Trash2, tone: 'red', ...message}, [
          {value: false, label: keep},
          {value: true, label: action, variant: 'danger'},
        ]),
      ),
    showMessage: message =>
      showQuestion({icon: Info, ...message}, [
        {value: null, label: t('common.ok'), variant: 'primary'},
      ]),
  };
};
