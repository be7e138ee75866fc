import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {History} from '../../components/icons';
import {Flex, Touchable, ThemedText} from '../../components/ui';
import {colors, radius, size, space} from '../../theme';
import {createSearch} from '../../utils/search';

interface Props<T> {
  /** Newest first. */
  items: readonly T[] | undefined;
  /** Must be the same function at every render. */
  getLabels(item: T): [title: string, detail: string | null];
  query: string;
  onPick(item: T): void;
}

const SHOWN = 3;

/** Earlier entries that match what is typed so far; the latest ones while nothing is. */
const Suggestions = <T,>({items, getLabels, query, onPick}: Props<T>): ReactElement => {
  const find = useMemo(() => createSearch(items ?? [], getLabels), [items, getLabels]);
  return (
    <>
      {find(query, SHOWN).map((item, index) => {
        const [title, detail] = getLabels(item);
        return (
          <Touchable key={index} onPress={() => onPick(item)} style={styles.row}>
            <History size={size.smallIcon} color={colors.primaryDeep} />
            <Flex fill>
              <ThemedText variant="label" color="primaryDeep" numberOfLines={1}>
                {title}
              </ThemedText>
              {!!detail && (
                <ThemedText variant="caption" color="secondary" numberOfLines={1}>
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
