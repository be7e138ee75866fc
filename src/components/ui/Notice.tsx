import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radius, size, space, tones} from '../../theme';
import {CircleCheck, Info, TriangleAlert, type IconComponent} from '../icons';
import Flex from './Flex';
import ThemedText from './ThemedText';
import {useAnnouncement} from './useAnnouncement';

const ICONS = {blue: Info, green: CircleCheck, amber: TriangleAlert, red: TriangleAlert};
export type NoticeTone = keyof typeof ICONS;

interface Props {
  text: string;
  tone?: NoticeTone;
  icon?: IconComponent;
  /** Buttons. */
  children?: ReactNode;
}

const Notice: FC<Props> = ({text, tone = 'blue', icon: Icon = ICONS[tone], children}) => {
  const {fill, text: color} = tones[tone];
  useAnnouncement(tone === 'blue' ? undefined : text);
  return (
    <Flex gap="sm" style={[styles.notice, {backgroundColor: fill, borderColor: color}]}>
      <Flex row gap="md" role={tone === 'red' ? 'alert' : undefined}>
        <Icon size={size.icon} color={color} />
        <ThemedText style={{color}}>{text}</ThemedText>
      </Flex>
      {children}
    </Flex>
  );
};

const styles = StyleSheet.create({
  notice: {padding: space.md, borderRadius: radius.button, borderWidth: 1},
});

export default Notice;
