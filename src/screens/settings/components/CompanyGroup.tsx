import type {FC} from 'react';
import {Image, StyleSheet} from 'react-native';
import {Building, ImagePlus, Trash2} from '../../../components/icons';
import {ListRow} from '../../../components/ui';
import {useLogo} from '../../../data/settings/hooks';
import {removeLogo, setLogo} from '../../../data/settings/logo';
import {useImageSource, useRuntime, useSetting} from '../../../hooks/runtime';
import type {Action} from '../../../hooks/useExclusiveAction';
import {useLocale} from '../../../hooks/useLocale';
import {size} from '../../../theme';
import {joinPresent} from '../../../utils/text';
import {useStack} from '../../routes';
import {usePhotoPicker} from '../../shared/usePhotoPicker';
import SettingsGroup from './SettingsGroup';

const CompanyGroup: FC<Pick<Action, 'run'>> = ({run}) => {
  const {t} = useLocale();
  const {repository} = useRuntime();
  const navigation = useStack();
  const getImageSource = useImageSource();
  const pickPhotos = usePhotoPicker();
  const logo = useLogo().data;
  const names = joinPresent([useSetting('companyName'), useSetting('technicianName')]);

  const selectLogo = (): Promise<void> =>
    pickPhotos('one', ([file]) => setLogo(repository, file.path));

  return (
    <SettingsGroup title={t('settings.company')}>
      <ListRow
        icon={Building}
        title={t('settings.names')}
        detail={names || t('settings.namesEmpty')}
        onPress={() => navigation.navigate('CompanyForm')}
      />
      <ListRow
        icon={ImagePlus}
        title={t('settings.chooseLogo')}
        detail={t('settings.logoHint')}
        onPress={() => run(selectLogo)}>
        {logo && (
          <Image
            aria-label={t('settings.logo')}
            source={getImageSource(logo.path)}
            resizeMode="contain"
            style={[styles.logo, {width: (size.touch * logo.width) / logo.height}]}
          />
        )}
      </ListRow>
      {logo && (
        <ListRow
          danger
          icon={Trash2}
          title={t('settings.removeLogo')}
          onPress={() => run(() => removeLogo(repository))}
        />
      )}
    </SettingsGroup>
  );
};

const styles = StyleSheet.create({
  logo: {height: size.touch, maxWidth: '100%'},
});

export default CompanyGroup;
