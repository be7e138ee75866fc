import {useShowOverlay, type SelectOption} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import OptionSheet, {type ChoiceRequest} from './OptionSheet';

/** Null when the sheet is dismissed. */
export type Choose = <T>(request: ChoiceRequest<T>) => Promise<SelectOption<T> | null>;

export const useSelectOption = (): Choose => {
  const locale = useLocale();
  const present = useShowOverlay();
  return <T,>(request: ChoiceRequest<T>) =>
    present<SelectOption<T>>(close => <OptionSheet {...request} locale={locale} onClose={close} />);
};
