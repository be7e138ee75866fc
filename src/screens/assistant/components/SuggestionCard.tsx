import {useState, type FC} from 'react';
import {Button, Flex, Input, ThemedText, useAnnouncement} from '../../../components/ui';
import {requiredText} from '../../../data/inputFields';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import {useLocale} from '../../../hooks/useLocale';

interface Props {
  initialText: string;
  /** Tells the user where Apply writes. */
  targetHint: string;
  /** Asks before an edit is lost. Off inside a form, which has its own guard. */
  guardsEdits?: boolean;
  onApply(text: string): void;
  onDiscard(): void;
}

const SuggestionCard: FC<Props> = ({
  initialText,
  targetHint,
  guardsEdits = false,
  onApply,
  onDiscard,
}) => {
  const locale = useLocale();
  const {t} = locale;
  const [text, setText] = useState(initialText);
  const [isEditing, setIsEditing] = useState(false);
  const parsed = requiredText(locale, 'prose').safeParse(text);
  useAnnouncement(initialText);
  useLeaveGuard(guardsEdits && text !== initialText);

  return (
    <>
      {isEditing ? (
        <Input
          multiline
          autoFocus
          label={t('assistant.suggestion')}
          value={text}
          onChangeText={setText}
          error={parsed.error?.issues[0]?.message}
        />
      ) : (
        <>
          <ThemedText variant="label" color="primaryDeep">
            {t('assistant.suggestion')}
          </ThemedText>
          <ThemedText>{text}</ThemedText>
        </>
      )}
      <ThemedText variant="caption" color="secondary">
        {targetHint}
      </ThemedText>
      <Flex row wrap gap="sm">
        <Button grow label={t('common.discard')} onPress={onDiscard} />
        {!isEditing && <Button grow label={t('common.edit')} onPress={() => setIsEditing(true)} />}
        <Button
          grow
          variant="primary"
          label={t('common.apply')}
          onPress={() => (parsed.success ? onApply(parsed.data) : setIsEditing(true))}
        />
      </Flex>
    </>
  );
};

export default SuggestionCard;
