import {zodResolver} from '@hookform/resolvers/zod';
import {useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useForm, type DefaultValues, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {shallowEqual, useSelector} from 'react-redux';
import type {z} from 'zod';
import type {Locale} from '../i18n/locale';
import {draftChanged, type FormDraft} from '../redux/draft';
import type {StoreState} from '../redux/store';
import {useRuntime} from './runtime';
import {useLocale} from './useLocale';

export interface DraftForm<Values extends FieldValues, Input>
  extends UseFormReturn<Values, unknown, Input> {
  /** Whether anything differs from what the form began with. */
  changed: boolean;
  /** Begins again, with these values counting as unchanged. */
  restart(values: Values): void;
}

/** A draft comes off the disk, so only values of the right kind are taken from it. */
const withDraft = <Values extends FieldValues>(
  initial: Values,
  draft: FormDraft['values'],
): Values => {
  const fits = ([name, value]: [string, unknown]): boolean =>
    name in initial && typeof (value ?? '') === typeof (initial[name] ?? '');
  return {...initial, ...Object.fromEntries(Object.entries(draft).filter(fits))};
};

/** A form over one of the data layer's input schemas, whose text survives a kill. */
export const useDraftForm = <Values extends FieldValues, Input>(
  schemaFor: (locale: Locale) => z.ZodType<Input, Values>,
  initial: Values,
): DraftForm<Values, Input> => {
  const {store} = useRuntime();
  const {name: screen, params} = useRoute();
  const locale = useLocale();
  const [start] = useState(() => {
    const draft = store.getState().draft.form;
    const isOurs =
      draft?.screen === screen &&
      shallowEqual(draft.params, JSON.parse(JSON.stringify({...params})));
    return {
      unchanged: JSON.stringify(initial),
      values: isOurs ? withDraft(initial, draft.values) : initial,
    };
  });
  const form = useForm<Values, unknown, Input>({
    resolver: (...call) => zodResolver(schemaFor(locale))(...call),
    defaultValues: start.values as DefaultValues<Values>,
  });

  const {subscribe, getValues} = form;
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: () => {
          const json = JSON.stringify(getValues());
          const draft =
            json === start.unchanged
              ? null
              : {screen, params: {...params}, values: JSON.parse(json)};
          store.dispatch(draftChanged(draft));
        },
      }),
    [subscribe, getValues, store, screen, params, start],
  );

  return {
    ...form,
    changed: useSelector((state: StoreState) => state.draft.form?.screen === screen),
    restart: values => {
      start.unchanged = JSON.stringify(values);
      form.reset(values);
      store.dispatch(draftChanged(null));
    },
  };
};
