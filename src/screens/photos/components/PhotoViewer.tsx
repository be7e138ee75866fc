import {useRef, useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChevronLeft, ChevronRight, EyeOff, ImageOff, ZoomIn} from '../../../components/icons';
import {AutoSizer, EmptyView, Flex, IconButton} from '../../../components/ui';
import {useImageSource} from '../../../hooks/runtime';
import {useLocale} from '../../../hooks/useLocale';
import {colors, space} from '../../../theme';
import type {Photo} from '../../../types/photo';
import ZoomableImage, {type ZoomableImageHandle} from './ZoomableImage';

interface Props {
  photo: Photo;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: 1 | -1): void;
}

const PhotoViewer: FC<Props> = ({photo, hasPrevious, hasNext, onStep}) => {
  const {t} = useLocale();
  const getImageSource = useImageSource();
  const image = useRef<ZoomableImageHandle>(null);
  // Holds the path, so that the switch resets for another photo or for newly saved markup.
  const [hiddenWorkingPath, setHiddenWorkingPath] = useState<string | null>(null);
  const showsMarkup = photo.workingPath !== null && photo.workingPath !== hiddenWorkingPath;
  const path = showsMarkup ? photo.workingPath : photo.basePath;

  return (
    <View style={styles.viewer}>
      {path === null ? (
        <EmptyView onDark icon={ImageOff} title={t('photos.noPicture')} />
      ) : (
        <AutoSizer>
          {viewSize => (
            <ZoomableImage
              key={photo.id}
              ref={image}
              accessibilityLabel={t('report.photoNumber', {number: photo.number})}
              source={getImageSource(path)}
              imageSize={photo}
              viewSize={viewSize}
              onSwipe={onStep}
            />
          )}
        </AutoSizer>
      )}
      <Flex gap="sm" style={styles.topRight}>
        <IconButton
          variant="dark"
          icon={ZoomIn}
          label={t('photos.zoom')}
          disabled={path === null}
          onPress={() => image.current?.stepZoom()}
        />
        {photo.workingPath !== null && (
          <IconButton
            variant="dark"
            icon={EyeOff}
            label={t('photos.withoutMarkup')}
            checked={!showsMarkup}
            onPress={() => setHiddenWorkingPath(showsMarkup ? photo.workingPath : null)}
          />
        )}
      </Flex>
      <View style={styles.bottomLeft}>
        <IconButton
          variant="dark"
          icon={ChevronLeft}
          label={t('photos.previous')}
          disabled={!hasPrevious}
          onPress={() => onStep(-1)}
        />
      </View>
      <View style={styles.bottomRight}>
        <IconButton
          variant="dark"
          icon={ChevronRight}
          label={t('photos.next')}
          disabled={!hasNext}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  viewer: {height: '50%', marginBottom: space.sm, backgroundColor: colors.darkBackground},
  topRight: {position: 'absolute', top: space.sm, right: space.sm},
  bottomLeft: {position: 'absolute', bottom: space.sm, left: space.sm},
  bottomRight: {position: 'absolute', bottom: space.sm, right: space.sm},
});

export default PhotoViewer;
