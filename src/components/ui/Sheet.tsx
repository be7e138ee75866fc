import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, space} from '../../theme';
import {X} from '../icons';
import Flex from './Flex';
import IconButton from './IconButton';
import Scrim from './Scrim';
import ScrollContainer from './ScrollContainer';
import ThemedText from './ThemedText';

interface Props {
  title: string;
  closeLabel: string;
  onClose(): void;
  /** Buttons, pinned. */
  footer?: ReactNode;
  /** Takes the full screen height, for `children` that scroll by themselves. */
  fullHeight?: boolean;
  children: ReactNode;
}

const Sheet: FC<Props> = ({title, closeLabel, onClose, footer, fullHeight, children}) => (
  <Scrim
    label={title}
    position="bottom"
    onDismiss={onClose}
    style={[
      styles.sheet,
      fullHeight && styles.fullHeight,
      {paddingBottom: useSafeAreaInsets().bottom},
    ]}>
    <Flex row gap="md" style={styles.head}>
      <ThemedText variant="section" color="heading" role="heading">
        {title}
      </ThemedText>
      <IconButton label={closeLabel} icon={X} onPress={onClose} />
    </Flex>
    {fullHeight ? children : <ScrollContainer>{children}</ScrollContainer>}
    {!!footer && (
      <Flex row wrap gap="sm" style={styles.footer}>
        {footer}
      </Flex>
    )}
  </Scrim>
);

const styles = StyleSheet.create({
  sheet: {maxWidth: 560, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet},
  fullHeight: {flex: 1},
  head: {
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  footer: {paddingHorizontal: space.lg, paddingBottom: space.md, paddingTop: space.xs},
});

export default Sheet;
