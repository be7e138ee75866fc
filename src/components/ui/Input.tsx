import {use, useRef, useState, type FC, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps, type View} from 'react-native';
import {colors, space, typography} from '../../theme';
import Field, {fieldBox, type FieldProps} from './Field';
import Flex from './Flex';
import {RevealContext} from './ScrollContainer';

/** No `maxLength`: it would cut pasted text without a word. Limits are the form's to state. */
export interface InputProps
  extends FieldProps,
    Omit<TextInputProps, 'maxLength' | 'style' | 'children'> {
  ref?: Ref<TextInput>;
  /** A button beside the box. */
  accessory?: ReactNode;
}

const Input: FC<InputProps> = ({label, required, hint, error, accessory, ...input}) => {
  const reveal = use(RevealContext);
  const field = useRef<View>(null);
  const [focused, setFocused] = useState(false);
  const noteFocus = (has: boolean): void => {
    setFocused(has);
    reveal(has ? field.current : null);
  };

  return (
    <Field ref={field} {...{label, required, hint, error}}>
      <Flex row gap="sm">
        <TextInput
          // The phone's autofill knows the technician's details, and these are the customer's.
          autoComplete="off"
          {...input}
          aria-label={label}
          placeholderTextColor={colors.placeholder}
          onFocus={() => noteFocus(true)}
          onBlur={() => noteFocus(false)}
          style={[
            fieldBox.idle,
            styles.text,
            input.multiline && styles.area,
            focused && fieldBox.focused,
            error !== undefined && fieldBox.wrong,
          ]}
        />
        {accessory}
      </Flex>
    </Field>
  );
};

const styles = StyleSheet.create({
  text: {...typography.input, flex: 1, minWidth: 0, color: colors.text},
  area: {
    minHeight: 112,
    maxHeight: 240,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
});

export default Input;
