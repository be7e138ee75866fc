import type {FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {ImagePlus} from '../../../components/icons';
import {Flex, IconButton, ThemedText, Touchable} from '../../../components/ui';
import type {JobOverview} from '../../../data/jobs/records';
import {useImageSource} from '../../../hooks/runtime';
import {useLocale} from '../../../hooks/useLocale';
import {colors, radius, size, space} from '../../../theme';
import ShutterButton from './ShutterButton';

interface Props {
  overview: JobOverview;
  canCapture: boolean;
  onCapture(): Promise<void>;
  onImport(): void;
  onOpenPhoto(photoId: string): void;
}

const ShutterBar: FC<Props> = ({
  overview: {latestPhotos, photoCount},
  canCapture,
  onCapture,
  onImport,
  onOpenPhoto,
}) => {
  const {t} = useLocale();
  const getImageSource = useImageSource();
  const [lastPhoto] = latestPhotos;
  // The previous thumbnail stays until the newest photo has been scaled.
  const thumbPath = latestPhotos.find(tile => tile.thumbPath)?.thumbPath;

  return (
    <Flex row style={styles.bar}>
      <IconButton
        large
        variant="dark"
        icon={ImagePlus}
        label={t('camera.library')}
        onPress={onImport}
      />
      <ShutterButton disabled={!canCapture} onCapture={onCapture} />
      {lastPhoto ? (
        <Touchable
          aria-label={t('camera.lastPhoto', {total: photoCount})}
          onPress={() => onOpenPhoto(lastPhoto.id)}
          style={styles.thumbnailSlot}>
          {!!thumbPath && <Image source={getImageSource(thumbPath)} style={styles.thumbnail} />}
          <ThemedText
            variant="badge"
            color="white"
            maxFontSizeMultiplier={1.3}
            style={styles.count}>
            {photoCount}
          </ThemedText>
        </Touchable>
      ) : (
        <View style={styles.thumbnailSlot} />
      )}
    </Flex>
  );
};

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xxl,
    paddingVertical: space.md,
  },
  thumbnailSlot: {width: size.mainTouch, height: size.mainTouch},
  thumbnail: {
    width: size.mainTouch,
    height: size.mainTouch,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.white,
  },
  count: {
    position: 'absolute',
    top: -space.xs,
    right: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.tile,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
});

export default ShutterBar;
