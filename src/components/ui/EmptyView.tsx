import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space, type Tone} from '../../theme';
import type {IconComponent} from '../icons';
import IconTile from './IconTile';
import Flex from './Flex';
import ThemedText from './ThemedText';

interface Props {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  text?: string;
  onDark?: boolean;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where there is nothing to show, and says why. */
const EmptyView: FC<Props> = ({icon, tone, title, text, onDark, children}) => (
  <Flex gap="md" style={styles.blank}>
    <IconTile icon={icon} tone={tone} />
    <ThemedText variant="section" color={onDark ? 'white' : 'heading'} role="heading" centred>
      {title}
    </ThemedText>
    {text !== undefined && (
      <ThemedText color={onDark ? 'white' : 'secondary'} centred>
        {text}
      </ThemedText>
    )}
    {children}
  </Flex>
);

const styles = StyleSheet.create({
  blank: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg},
});

export default EmptyView;
