import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Pin} from '../../../components/icons';
import {Chip, ChipBar, ThemedText} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import {space} from '../../../theme';
import type {PhotoCategory} from '../../../types/photo';
import {getCategoryOptions} from '../../photos/categoryOptions';

interface Props {
  pinnedCategory: PhotoCategory | undefined;
  onChange(category: PhotoCategory | undefined): void;
}

const SeriesBar: FC<Props> = ({pinnedCategory, onChange}) => {
  const {t} = useLocale();
  return (
    <>
      <ThemedText
        variant="caption"
        color="white"
        maxFontSizeMultiplier={1.3}
        style={styles.caption}>
        {pinnedCategory
          ? t('camera.seriesActive', {category: t(`categories.${pinnedCategory}`)})
          : t('camera.series')}
      </ThemedText>
      <ChipBar>
        {getCategoryOptions(t).map(({value, label}) => {
          const isPinned = value === pinnedCategory;
          return (
            <Chip
              key={value}
              kind="checkbox"
              inactiveVariant="dark"
              label={label}
              icon={isPinned ? Pin : undefined}
              active={isPinned}
              onPress={() => onChange(isPinned ? undefined : value)}
            />
          );
        })}
      </ChipBar>
    </>
  );
};

const styles = StyleSheet.create({
  caption: {flexShrink: 0, paddingHorizontal: space.lg, paddingVertical: space.sm},
});

export default SeriesBar;
