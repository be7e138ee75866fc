import type {FC} from 'react';
import type {IconComponent} from '../../../components/icons';
import {ListRow} from '../../../components/ui';
import {useRuntime, useSetting} from '../../../hooks/runtime';
import {useAction} from '../../../hooks/useAction';
import {pickLanguage} from '../../../i18n/languages';
import {LANGUAGE_OPTIONS} from '../../shared/languageOptions';
import {useSelectOption} from '../../shared/useSelectOption';

interface Props {
  settingKey: 'appLanguage' | 'reportLanguage';
  title: string;
  icon: IconComponent;
}

const LanguageRow: FC<Props> = ({settingKey, title, icon}) => {
  const {saveSettings} = useRuntime();
  const {run} = useAction();
  const selectOption = useSelectOption();
  const language = pickLanguage([useSetting(settingKey)]);

  const selectLanguage = async (): Promise<void> => {
    const option = await selectOption({
      title,
      options: LANGUAGE_OPTIONS,
      selectedValue: language.code,
    });
    if (option) {
      await saveSettings({[settingKey]: option.value});
    }
  };

  return (
    <ListRow icon={icon} title={title} detail={language.name} onPress={() => run(selectLanguage)} />
  );
};

export default LanguageRow;
