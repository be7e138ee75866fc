import type {FC, ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, size, space} from '../../theme';
import {CircleAlert} from '../icons';
import Flex from './Flex';
import ThemedText from './ThemedText';
import {useAnnouncement} from './useAnnouncement';

export interface FieldProps {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
}

interface Props extends FieldProps {
  ref?: Ref<View>;
  children: ReactNode;
}

const REQUIRED_MARK = ' *';

export const FieldError: FC<{label: string; message: string}> = ({label, message}) => {
  useAnnouncement(`${label}. ${message}`);
  return (
    <Flex row gap="xs" role="alert">
      <CircleAlert size={size.smallIcon} color={colors.dangerText} />
      <ThemedText variant="caption" color="dangerText">
        {message}
      </ThemedText>
    </Flex>
  );
};

/** The label over a control, and its error or hint under it. */
const Field: FC<Props> = ({ref, label, required, hint, error, children}) => (
  <View ref={ref} collapsable={false} style={styles.field}>
    <ThemedText variant="label" color="heading">
      {label}
      {required && (
        <ThemedText variant="label" color="dangerText">
          {REQUIRED_MARK}
        </ThemedText>
      )}
    </ThemedText>
    {children}
    {error !== undefined && <FieldError label={label} message={error} />}
    {hint !== undefined && (
      <ThemedText variant="caption" color="secondary">
        {hint}
      </ThemedText>
    )}
  </View>
);

export const fieldBox = StyleSheet.create({
  idle: {
    minHeight: 52,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.fieldFill,
  },
  focused: {borderColor: colors.primary, backgroundColor: colors.white},
  wrong: {borderColor: colors.danger, backgroundColor: colors.dangerFill},
});

const styles = StyleSheet.create({
  field: {gap: 6},
});

export default Field;
