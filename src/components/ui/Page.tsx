import type {FC, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, shadows, size, space} from '../../theme';
import Flex from './Flex';
import GradientBackground from './GradientBackground';

interface Props {
  /** The stage of camera and markup, which uses a tablet's whole width. */
  dark?: boolean;
  /** A tab's page: the tab bar keeps clear of the home bar for it. */
  inTabs?: boolean;
  /** Buttons, pinned within reach of the thumb and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Every screen's ground. It keeps content clear of notch, home bar and keyboard. */
const Page: FC<Props> = ({dark, inTabs, footer, children}) => {
  const {top, left, right, bottom} = useSafeAreaInsets();
  const sides = {paddingLeft: left, paddingRight: right};
  const foot = {paddingBottom: inTabs ? 0 : bottom};
  return (
    <View style={dark ? styles.dark : styles.light}>
      {!dark && <GradientBackground kind="page" />}
      {/* Drawn edge to edge, Android no longer makes room for the keyboard either. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-foot.paddingBottom}
        style={styles.fill}>
        <Flex fill style={[sides, {paddingTop: top}, !footer && foot]}>
          <Flex fill style={!dark && styles.column}>
            {children}
          </Flex>
        </Flex>
        {!!footer && (
          <View style={[styles.footer, sides, foot]}>
            <View style={[styles.column, styles.buttons]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  light: {flex: 1, backgroundColor: colors.pageTop},
  dark: {flex: 1, backgroundColor: colors.stage},
  fill: {flex: 1},
  column: {width: '100%', maxWidth: size.column, alignSelf: 'center'},
  footer: {
    backgroundColor: colors.white,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    ...shadows.bar,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});

export default Page;
