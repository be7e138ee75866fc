import type {ReactElement, ReactNode} from 'react';
import {FormProvider, type FieldValues} from 'react-hook-form';
import {Check, Plus, Trash2} from '../../components/icons';
import {Button, ScrollContainer, useToast} from '../../components/ui';
import {useAction} from '../../hooks/useAction';
import {useDialogs} from '../../hooks/useDialogs';
import type {DraftForm} from '../../hooks/useDraftForm';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useLocale} from '../../hooks/useLocale';
import {useStack} from '../routes';
import DetailShell from './DetailShell';

/** After a save the form closes, unless it is told where else to go, or to stay and show an error. */
export type AfterSave = void | 'stay' | (() => void);

interface Props<Values extends FieldValues, Input> {
  form: DraftForm<Values, Input>;
  title: string;
  subtitle?: string;
  onSave(input: Input): Promise<AfterSave>;
  /** Offers "Save and add another", which goes on with these values. */
  nextValues?: Values;
  /** Offers Delete for the record of that name. */
  deletion?: {name: string; remove(): Promise<void>};
  children: ReactNode;
}

/** The frame of every form: Save above the keyboard, and a question before anything typed is lost. */
const FormShell = <Values extends FieldValues, Input>({
  form,
  title,
  subtitle,
  onSave,
  nextValues,
  deletion,
  children,
}: Props<Values, Input>): ReactElement => {
  const {t} = useLocale();
  const navigation = useStack();
  const toast = useToast();
  const {confirmDestructive} = useDialogs(t);
  const {run} = useAction();
  const leave = useLeaveGuard(form.changed);

  const submit = (next?: Values): Promise<void> =>
    run(
      form.handleSubmit(async input => {
        // A second tap can land on the form while it slides away.
        const after = navigation.isFocused() ? await onSave(input) : 'stay';
        if (after === 'stay') {
          return;
        }
        toast({text: t('form.saved')});
        if (next) {
          form.restart(next);
        } else {
          leave(after ?? undefined);
        }
      }),
    );

  const remove = (): Promise<void> =>
    run(async () => {
      if (
        deletion &&
        (await confirmDestructive({
          title: t('common.deleteNamed', {name: deletion.name}),
          text: t('common.cannotUndo'),
        }))
      ) {
        await deletion.remove();
        leave();
      }
    });

  return (
    <DetailShell
      {...{title, subtitle}}
      leave="close"
      footer={
        <>
          {nextValues && (
            <Button
              grow
              large
              stacked
              icon={Plus}
              label={t('form.saveAndAdd')}
              onPress={() => submit(nextValues)}
            />
          )}
          <Button
            grow
            large
            variant="primary"
            icon={nextValues ? undefined : Check}
            label={t('common.save')}
            onPress={submit}
          />
        </>
      }>
      <ScrollContainer>
        <FormProvider {...form}>{children}</FormProvider>
        {deletion && (
          <Button
            variant="dangerOutline"
            icon={Trash2}
            label={t('common.delete')}
            onPress={remove}
          />
        )}
      </ScrollContainer>
    </DetailShell>
  );
};

export default FormShell;
