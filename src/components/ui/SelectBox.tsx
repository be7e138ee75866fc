import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {colors, size, space} from '../../theme';
import {ChevronDown} from '../icons';
import {fieldBox} from './Field';
import Flex from './Flex';
import ThemedText from './ThemedText';

interface Props {
  text: string;
  wrong?: boolean;
}

/** The face of a field whose value is chosen, not typed. */
const SelectBox: FC<Props> = ({text, wrong}) => (
  <Flex row gap="sm" style={[fieldBox.idle, styles.box, wrong && fieldBox.wrong]}>
    <ThemedText variant="input">{text}</ThemedText>
    <ChevronDown size={size.icon} color={colors.secondary} />
  </Flex>
);

const styles = StyleSheet.create({
  box: {justifyContent: 'space-between', paddingVertical: space.sm},
});

export default SelectBox;
