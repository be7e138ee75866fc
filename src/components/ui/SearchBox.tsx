import type {FC} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {colors, size, typography} from '../../theme';
import {Search, X} from '../icons';
import {fieldBox} from './Field';
import Flex from './Flex';
import IconButton from './IconButton';

interface Props {
  label: string;
  clearLabel: string;
  value: string;
  onChange(text: string): void;
}

const SearchBox: FC<Props> = ({label, clearLabel, value, onChange}) => (
  <Flex row gap="sm" style={[fieldBox.idle, styles.box]}>
    <Search size={size.icon} color={colors.secondary} />
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.placeholder}
      value={value}
      onChangeText={onChange}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      style={styles.text}
    />
    {value !== '' && (
      <IconButton label={clearLabel} icon={X} variant="bare" onPress={() => onChange('')} />
    )}
  </Flex>
);

const styles = StyleSheet.create({
  box: {backgroundColor: colors.white, paddingRight: 0},
  text: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    color: colors.text,
  },
});

export default SearchBox;
