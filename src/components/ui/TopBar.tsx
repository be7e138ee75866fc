import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {size, space} from '../../theme';
import {ChevronLeft, X} from '../icons';
import Flex from './Flex';
import IconButton from './IconButton';
import ThemedText from './ThemedText';

interface Props {
  title: string;
  /** One line that names the record. It is cut short, for the screen shows it in full. */
  subtitle?: string | null;
  /** Absent on a tab's page, whose title is then large. */
  leave?: {kind: 'back' | 'close'; label: string; onPress(): void};
  dark?: boolean;
  /** Actions at the right. */
  children?: ReactNode;
}

const TopBar: FC<Props> = ({title, subtitle, leave, dark, children}) => (
  <Flex row gap="sm" style={styles.bar}>
    {leave && (
      <IconButton
        label={leave.label}
        icon={leave.kind === 'back' ? ChevronLeft : X}
        variant={dark ? 'dark' : 'plain'}
        onPress={leave.onPress}
      />
    )}
    <Flex fill style={leave && styles.indented}>
      <ThemedText
        variant={leave ? 'title' : 'display'}
        color={dark ? 'white' : 'heading'}
        role="heading"
        maxFontSizeMultiplier={1.25}>
        {title}
      </ThemedText>
      {!!subtitle && (
        <ThemedText
          variant="caption"
          color={dark ? 'white' : 'secondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.25}>
          {subtitle}
        </ThemedText>
      )}
    </Flex>
    {children}
  </Flex>
);

const styles = StyleSheet.create({
  bar: {
    minHeight: size.touch + 2 * space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  indented: {marginLeft: space.xs},
});

export default TopBar;
