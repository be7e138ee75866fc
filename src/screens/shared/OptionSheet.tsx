import {useMemo, useState, type ReactElement} from 'react';
import {Flex, ListRow, SearchBox, Sheet, ThemedText, type SelectOption} from '../../components/ui';
import type {Locale} from '../../i18n/locale';
import {createSearch} from '../../utils/search';

export interface ChoiceRequest<T> {
  title: string;
  options: readonly SelectOption<T>[];
  /** The present choice. Without it the options are actions. */
  selectedValue?: T;
}

interface Props<T> extends ChoiceRequest<T> {
  locale: Locale;
  onClose(choice: SelectOption<T> | null): void;
}

const SEARCH_FROM = 12;
const MOST_ROWS = 50;

/** A single choice, which applies on tap. A long list can be searched. */
const OptionSheet = <T,>({
  locale: {t},
  title,
  options,
  selectedValue,
  onClose,
}: Props<T>): ReactElement => {
  const [query, setQuery] = useState('');
  const find = useMemo(
    () => createSearch(options, option => [option.label, option.detail ?? null]),
    [options],
  );
  const found = find(query, MOST_ROWS + 1);

  return (
    <Sheet title={title} closeLabel={t('common.close')} onClose={() => onClose(null)}>
      {options.length >= SEARCH_FROM && (
        <SearchBox
          label={t('common.search')}
          clearLabel={t('common.clearSearch')}
          value={query}
          onChange={setQuery}
        />
      )}
      <Flex>
        {found.slice(0, MOST_ROWS).map((option, index) => (
          <ListRow
            key={index}
            title={option.label}
            detail={option.detail}
            icon={option.icon}
            danger={option.tone === 'red'}
            {...(selectedValue !== undefined && {
              role: 'radio',
              checked: option.value === selectedValue,
            })}
            onPress={() => onClose(option)}
          />
        ))}
      </Flex>
      {found.length === 0 && <ThemedText color="secondary">{t('common.noMatch')}</ThemedText>}
      {found.length > MOST_ROWS && (
        <ThemedText color="secondary">{t('common.searchForMore')}</ThemedText>
      )}
    </Sheet>
  );
};

export default OptionSheet;
