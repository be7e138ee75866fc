import type {FC} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {Diff} from '../../../components/icons';
import {Button, Flex, IconButton, Input} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import {parseDecimal} from '../../../utils/decimal';

interface Props {
  name: 'value' | 'quantity';
  label: string;
  /** Adds a sign button, because the iPhone's decimal keypad has no minus key. */
  signed?: boolean;
}

const MINUS_SIGN = /^\s*[-−–]\s*/;

const toggleSign = (text: string): string =>
  MINUS_SIGN.test(text) ? text.replace(MINUS_SIGN, '') : text.replace(/^\s*\+?/, '-');

/** A number field. Ambiguous input such as "1.234" gets one button for each interpretation. */
const DecimalInput: FC<Props> = ({name, label, signed}) => {
  const {t, format, language} = useLocale();
  const {control} = useFormContext<Record<Props['name'], string>>();
  const {field, fieldState} = useController({control, name});
  const parsed = parseDecimal(field.value, language);

  return (
    <>
      <Input
        ref={field.ref}
        label={label}
        required
        inputMode="decimal"
        selectTextOnFocus={!signed}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        accessory={
          signed && (
            <IconButton
              large
              icon={Diff}
              label={t('readings.toggleSign')}
              onPress={() => field.onChange(toggleSign(field.value))}
            />
          )
        }
      />
      {fieldState.error && parsed.kind === 'ambiguous' && (
        <Flex row gap="sm">
          {[parsed.whole, parsed.fraction].map(format.decimal).map(text => (
            <Button
              key={text}
              grow
              variant="soft"
              label={text}
              onPress={() => field.onChange(text)}
            />
          ))}
        </Flex>
      )}
    </>
  );
};

export default DecimalInput;
