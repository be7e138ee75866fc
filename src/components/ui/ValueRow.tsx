import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {space, type ColorName, type TypeStyle} from '../../theme';
import Flex from './Flex';
import ThemedText from './ThemedText';

interface Props {
  label: string;
  labelColor?: ColorName;
  value?: string;
  detail?: string | null;
  variant?: TypeStyle;
}

/** A read-only label with its value at the right edge. */
const ValueRow: FC<Props> = ({
  label,
  labelColor = 'heading',
  value,
  detail,
  variant = 'strong',
}) => (
  <Flex gap="xs">
    <Flex row wrap style={styles.row}>
      <ThemedText variant={variant} color={labelColor}>
        {label}
      </ThemedText>
      {value !== undefined && (
        <ThemedText variant={variant} color="primaryDeep">
          {value}
        </ThemedText>
      )}
    </Flex>
    {!!detail && (
      <ThemedText variant="caption" color="secondary">
        {detail}
      </ThemedText>
    )}
  </Flex>
);

const styles = StyleSheet.create({
  row: {justifyContent: 'space-between', columnGap: space.md},
});

export default ValueRow;
