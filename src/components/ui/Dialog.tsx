import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radius, space, type Tone} from '../../theme';
import type {IconComponent} from '../icons';
import IconTile from './IconTile';
import Flex from './Flex';
import Scrim from './Scrim';
import ScrollContainer from './ScrollContainer';
import ThemedText from './ThemedText';

interface Props {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  text?: string;
  /** Android's Back. */
  onDismiss(): void;
  buttons: ReactNode;
  children?: ReactNode;
}

const Dialog: FC<Props> = ({icon, tone, title, text, onDismiss, buttons, children}) => (
  <Scrim label={title} position="centre" onDismiss={onDismiss} style={styles.dialog}>
    <ScrollContainer>
      <IconTile icon={icon} tone={tone} />
      <ThemedText variant="title" color="heading" role="heading">
        {title}
      </ThemedText>
      {!!text && <ThemedText color="secondary">{text}</ThemedText>}
      {children}
    </ScrollContainer>
    <Flex row wrap gap="sm" style={styles.buttons}>
      {buttons}
    </Flex>
  </Scrim>
);

const styles = StyleSheet.create({
  dialog: {
    maxWidth: 420,
    borderRadius: radius.card,
    paddingHorizontal: space.xs,
    paddingTop: space.lg,
  },
  buttons: {paddingHorizontal: space.lg, paddingBottom: space.xl, paddingTop: space.xs},
});

export default Dialog;
