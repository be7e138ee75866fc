import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Plus} from '../../../components/icons';
import {Button, Flex, ThemedText} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import {colors, radius, space} from '../../../theme';

interface Props {
  title: string;
  recordCount: number;
  emptyText: string;
  /** A button beside the title. */
  action: ReactNode;
  children: ReactNode;
}

export const AddButton: FC<{accessibilityLabel: string; onPress(): void}> = props => (
  <Button {...props} variant="soft" icon={Plus} label={useLocale().t('common.add')} />
);

const RecordSection: FC<Props> = ({title, recordCount, emptyText, action, children}) => (
  <Flex gap="sm" style={styles.section}>
    <Flex row wrap gap="sm" style={styles.header}>
      <ThemedText variant="title" color="heading" role="heading">
        {title}
      </ThemedText>
      {action}
    </Flex>
    {recordCount === 0 ? (
      <Flex style={styles.placeholder}>
        <ThemedText color="secondary">{emptyText}</ThemedText>
      </Flex>
    ) : (
      children
    )}
  </Flex>
);

const styles = StyleSheet.create({
  section: {marginTop: space.sm},
  header: {justifyContent: 'space-between'},
  placeholder: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldEdge,
  },
});

export default RecordSection;
