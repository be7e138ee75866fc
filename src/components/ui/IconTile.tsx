import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, size, tones, type Tone} from '../../theme';
import type {IconComponent} from '../icons';

interface Props {
  icon: IconComponent;
  tone?: Tone;
}

/** The icon tile that heads an empty state or a dialog. */
const IconTile: FC<Props> = ({icon: Icon, tone = 'blue'}) => (
  <View style={[styles.tile, {backgroundColor: tones[tone].fill}]}>
    <Icon size={size.largeIcon} color={tones[tone].text} />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    width: 60,
    height: 60,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconTile;
