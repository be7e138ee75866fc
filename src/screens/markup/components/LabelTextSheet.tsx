import {useState, type FC} from 'react';
import {Button, Input, Sheet} from '../../../components/ui';
import {typedText} from '../../../data/inputFields';
import {useLocale} from '../../../hooks/useLocale';

interface Props {
  initialText: string;
  hint?: string;
  /** Null when the text is empty. */
  onClose(text: string | null): void;
}

/** Every way of closing keeps the typed text, since Undo can remove it. */
const LabelTextSheet: FC<Props> = ({initialText, hint, onClose}) => {
  const locale = useLocale();
  const {t} = locale;
  const [text, setText] = useState(initialText);
  const parsed = typedText(locale).safeParse(text);

  const submitText = (): void => {
    if (parsed.success) {
      onClose(parsed.data || null);
    }
  };

  return (
    <Sheet
      title={t('markup.editText')}
      closeLabel={t('common.close')}
      onClose={submitText}
      footer={
        <Button grow large variant="primary" label={t('common.done')} onPress={submitText} />
      }>
      <Input
        autoFocus
        label={t('markup.tools.text')}
        hint={hint}
        enterKeyHint="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        error={parsed.error?.issues[0]?.message}
      />
    </Sheet>
  );
};

export default LabelTextSheet;
