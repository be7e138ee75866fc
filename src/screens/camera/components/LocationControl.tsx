import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {MapPin, MapPinOff} from '../../../components/icons';
import {IconButton, Notice} from '../../../components/ui';
import {useAction} from '../../../hooks/useAction';
import {useLocale} from '../../../hooks/useLocale';
import {space} from '../../../theme';
import {LOCATION_WARNING_KEYS, usePhotoLocation, type LocationWarning} from '../usePhotoLocation';

/** The location switch and the last capture's warning, over the viewfinder. */
const LocationControl: FC<{warning: LocationWarning}> = ({warning}) => {
  const {t} = useLocale();
  const {run} = useAction();
  const {isEnabled, setEnabled} = usePhotoLocation();
  return (
    <>
      {isEnabled && warning && (
        <View style={styles.warning}>
          <Notice tone="amber" icon={MapPinOff} text={t(LOCATION_WARNING_KEYS[warning])} />
        </View>
      )}
      <View style={styles.toggle}>
        <IconButton
          variant="dark"
          icon={isEnabled ? MapPin : MapPinOff}
          label={t('photos.saveLocation')}
          checked={isEnabled}
          onPress={() => run(() => setEnabled(!isEnabled))}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  warning: {
    position: 'absolute',
    top: space.sm,
    left: space.lg,
    right: space.lg,
    pointerEvents: 'none',
  },
  toggle: {position: 'absolute', left: space.lg, bottom: space.sm},
});

export default LocationControl;
