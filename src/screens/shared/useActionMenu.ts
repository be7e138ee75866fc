import type {SelectOption} from '../../components/ui';
import {useAction} from '../../hooks/useAction';
import {useLocale} from '../../hooks/useLocale';
import {useSelectOption} from './useSelectOption';

/** `value` is the handler that runs when the item is selected. */
export type ActionMenuItem = SelectOption<() => unknown>;

export const useActionMenu = (): ((items: readonly ActionMenuItem[]) => Promise<void>) => {
  const {t} = useLocale();
  const {run} = useAction();
  const selectOption = useSelectOption();
  return items =>
    run(async () => {
      const item = await selectOption({title: t('common.more'), options: items});
      await item?.value();
    });
};
