import type {FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {
  Circle,
  CircleCheck,
  EyeOff,
  Hourglass,
  MessageSquare,
  PenLine,
  ShieldAlert,
  X,
  type IconComponent,
} from '../../../components/icons';
import {Flex, ThemedText, Touchable} from '../../../components/ui';
import type {PhotoTile} from '../../../data/photos/tiles';
import {useImageSource} from '../../../hooks/runtime';
import {useLocale} from '../../../hooks/useLocale';
import {colors, radius, size, space, type ColorName} from '../../../theme';
import {isPresent} from '../../../utils/collections';
import {joinPresent} from '../../../utils/text';

export interface ThumbnailProps {
  tile: PhotoTile;
  /** When defined, the thumbnail is a checkbox. */
  selected?: boolean;
  /** Shows that a press unlinks the photo. */
  removable?: boolean;
  onPress(photoId: string): void;
  onLongPress?(photoId: string): void;
}

const IconBadge: FC<{icon: IconComponent; background?: ColorName}> = ({
  icon: Icon,
  background = 'darkOverlay',
}) => (
  <View style={[styles.iconBadge, {backgroundColor: colors[background]}]}>
    <Icon size={size.smallIcon} color={colors.white} />
  </View>
);

const Thumbnail: FC<ThumbnailProps> = ({tile, selected, removable, onPress, onLongPress}) => {
  const {t} = useLocale();
  const getImageSource = useImageSource();
  const {id, number, integrity} = tile;
  const categoryLabel = t(`categories.${tile.category}`);
  const indicators = [
    integrity !== 'intact' && {
      icon: ShieldAlert,
      label: t(`integrity.${integrity}`),
      background: 'danger' as const,
    },
    tile.hasMarkup && {icon: PenLine, label: t('photos.hasMarkup')},
    tile.hasComment && {icon: MessageSquare, label: t('photos.hasComment')},
    !tile.inReport && {icon: EyeOff, label: t('photos.notInReport')},
  ].filter(isPresent);
  const description = joinPresent(
    [t('report.photoNumber', {number}), categoryLabel, ...indicators.map(({label}) => label)],
    ', ',
  );

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={removable ? t('linkedPhotos.unlink', {number}) : description}
      onPress={() => onPress(id)}
      onLongPress={onLongPress && (() => onLongPress(id))}
      style={[styles.tile, selected && styles.selected]}>
      <View style={styles.imageArea}>
        {tile.thumbPath ? (
          <Image source={getImageSource(tile.thumbPath)} style={StyleSheet.absoluteFill} />
        ) : (
          <Hourglass size={size.largeIcon} color={colors.secondary} />
        )}
        <Flex row style={styles.topOverlay}>
          <ThemedText variant="badge" color="white" style={styles.number}>
            {number}
          </ThemedText>
          {removable && <IconBadge icon={X} />}
          {selected === true && <IconBadge icon={CircleCheck} background="primary" />}
          {selected === false && <IconBadge icon={Circle} />}
        </Flex>
        <Flex row wrap style={styles.bottomOverlay}>
          {indicators.map(({label, ...badge}) => (
            <IconBadge key={label} {...badge} />
          ))}
        </Flex>
      </View>
      <ThemedText
        variant="badge"
        color={selected ? 'white' : 'text'}
        centred
        maxFontSizeMultiplier={1.2}
        style={styles.caption}>
        {categoryLabel}
      </ThemedText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.white,
    overflow: 'hidden',
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  imageArea: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.skeleton,
  },
  topOverlay: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    right: space.xs,
    justifyContent: 'space-between',
  },
  bottomOverlay: {position: 'absolute', bottom: space.xs, left: space.xs, right: space.xs, gap: 2},
  number: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.tile,
    overflow: 'hidden',
    backgroundColor: colors.darkOverlay,
  },
  iconBadge: {padding: space.xs, borderRadius: radius.round},
  caption: {paddingVertical: space.xs},
});

export default Thumbnail;
