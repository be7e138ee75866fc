import {useState, type FC} from 'react';
import {Sparkles} from '../../../components/icons';
import {Button, Notice} from '../../../components/ui';
import {describeError} from '../../../data/describeError';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {useLocale} from '../../../hooks/useLocale';
import SuggestionCard from './SuggestionCard';

interface Props {
  label: string;
  targetHint: string;
  disabled?: boolean;
  guardsEdits?: boolean;
  requestSuggestion(): Promise<string>;
  onApply(text: string): Promise<void> | void;
}

/** A button that requests a suggestion, replaced by the suggestion until that is applied or discarded. */
const SuggestionRequest: FC<Props> = ({
  label,
  targetHint,
  disabled,
  guardsEdits,
  requestSuggestion,
  onApply,
}) => {
  const {t} = useLocale();
  const [suggestion, setSuggestion] = useState<string | null>(null);
  const [error, setError] = useState<unknown>(null);
  const {run, busy} = useExclusiveAction(setError);

  const handleRequest = async (): Promise<void> => {
    setError(null);
    setSuggestion(await requestSuggestion());
  };

  const handleApply = async (text: string): Promise<void> => {
    setError(null);
    await onApply(text);
    setSuggestion(null);
  };

  return (
    <>
      {suggestion === null ? (
        <Button
          variant="soft"
          icon={Sparkles}
          label={label}
          busy={busy}
          disabled={disabled}
          onPress={() => run(handleRequest)}
        />
      ) : (
        <SuggestionCard
          initialText={suggestion}
          targetHint={targetHint}
          guardsEdits={guardsEdits}
          onApply={text => run(() => handleApply(text))}
          onDiscard={() => setSuggestion(null)}
        />
      )}
      {error !== null && <Notice tone="red" text={describeError(error, t)} />}
    </>
  );
};

export default SuggestionRequest;
