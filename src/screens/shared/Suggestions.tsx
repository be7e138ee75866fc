import {useMemo, useState, type ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {History} from '../../components/icons';
import {Flex, ThemedText, Touchable} from '../../components/ui';
import {colors, radius, size, space} from '../../theme';
import {createSearch} from '../../utils/search';

interface Props<T> {
  /** The form field whose text is the search query and receives the picked item's title. */
  name: string;
  /** Newest first. */
  items: readonly T[] | undefined;
  /** Must keep its identity between renders. */
  getLabels(item: T): [title: string, detail: string | null];
  onPick(item: T): void;
}

const MAX_SUGGESTIONS = 3;

/** Items that match the field's text. Hidden while the text is an initial or a picked value. */
const Suggestions = <T,>({name, items, getLabels, onPick}: Props<T>): ReactElement | null => {
  const {setValue} = useFormContext();
  const text: string = useWatch({name});
  const [acceptedText, setAcceptedText] = useState(text);
  const searchItems = useMemo(() => createSearch(items ?? [], getLabels), [items, getLabels]);

  const pickItem = (item: T, title: string): void => {
    setValue(name, title, {shouldValidate: true});
    setAcceptedText(title);
    onPick(item);
  };

  if (text !== '' && text === acceptedText) {
    return null;
  }
  return (
    <>
      {searchItems(text, MAX_SUGGESTIONS).map((item, index) => {
        const [title, detail] = getLabels(item);
        return (
          <Touchable key={index} onPress={() => pickItem(item, title)} style={styles.row}>
            <History size={size.smallIcon} color={colors.primaryDeep} />
            <Flex fill>
              <ThemedText variant="label" color="primaryDeep" numberOfLines={2}>
                {title}
              </ThemedText>
              {detail !== null && (
                <ThemedText variant="caption" color="secondary" numberOfLines={2}>
                  {detail}
                </ThemedText>
              )}
            </Flex>
          </Touchable>
        );
      })}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: -space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.primaryPale,
  },
});

export default Suggestions;
