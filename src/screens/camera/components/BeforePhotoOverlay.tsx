import {useState, type FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Columns2} from '../../../components/icons';
import {IconButton} from '../../../components/ui';
import {usePhoto} from '../../../data/photos/hooks';
import {useImageSource} from '../../../hooks/runtime';
import {useLocale} from '../../../hooks/useLocale';
import {space} from '../../../theme';

interface Props {
  jobId: string;
  photoId: string;
}

/** The before photo, translucent over the viewfinder, for matching the framing. */
const BeforePhotoOverlay: FC<Props> = props => {
  const {t} = useLocale();
  const getImageSource = useImageSource();
  const basePath = usePhoto(props).data?.basePath;
  const [isVisible, setIsVisible] = useState(true);
  return (
    <>
      {isVisible && !!basePath && (
        <View style={styles.overlay}>
          <Image
            aria-label={t('categories.before')}
            source={getImageSource(basePath)}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View style={styles.toggle}>
        <IconButton
          variant="dark"
          icon={Columns2}
          label={t('camera.overlay')}
          checked={isVisible}
          onPress={() => setIsVisible(!isVisible)}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  overlay: {...StyleSheet.absoluteFill, opacity: 0.4, pointerEvents: 'none'},
  toggle: {position: 'absolute', alignSelf: 'center', bottom: space.sm},
});

export default BeforePhotoOverlay;
