import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {radius, size, space, tones, type Tone} from '../../theme';
import type {IconComponent} from '../icons';
import Flex from './Flex';
import ThemedText from './ThemedText';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}

const Badge: FC<Props> = ({label, tone, icon: Icon}) => (
  <Flex row gap="xs" style={[styles.badge, {backgroundColor: tones[tone].fill}]}>
    {Icon && <Icon size={size.smallIcon} color={tones[tone].text} />}
    <ThemedText variant="badge" style={{color: tones[tone].text}}>
      {label}
    </ThemedText>
  </Flex>
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
});

export default Badge;
