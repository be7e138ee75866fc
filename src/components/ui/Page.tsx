import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, shadows, size, space} from '../../theme';
import Flex from './Flex';
import GradientBackground from './GradientBackground';
import KeyboardInsetView from './KeyboardInsetView';

interface Props {
  /** A dark, full-width page, for the camera and the markup editor. */
  dark?: boolean;
  /** Omits the bottom inset, which the tab bar applies. */
  inTabs?: boolean;
  /** Buttons, pinned within reach of the thumb and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The root view of every screen. Applies the safe-area and keyboard insets. */
const Page: FC<Props> = ({dark, inTabs, footer, children}) => {
  const {top, left, right, bottom} = useSafeAreaInsets();
  const sidePadding = {paddingLeft: left, paddingRight: right};
  const bottomPadding = {paddingBottom: inTabs ? 0 : bottom};
  return (
    <View style={dark ? styles.dark : styles.light}>
      {!dark && <GradientBackground kind="page" />}
      <KeyboardInsetView bottomInset={bottomPadding.paddingBottom} style={styles.fill}>
        <Flex fill style={[sidePadding, {paddingTop: top}, !footer && bottomPadding]}>
          <Flex fill style={!dark && styles.column}>
            {children}
          </Flex>
        </Flex>
        {!!footer && (
          <View style={[styles.footer, sidePadding, bottomPadding]}>
            <View style={[styles.column, styles.buttons]}>{footer}</View>
          </View>
        )}
      </KeyboardInsetView>
    </View>
  );
};

const styles = StyleSheet.create({
  light: {flex: 1, backgroundColor: colors.pageTop},
  dark: {flex: 1, backgroundColor: colors.darkBackground},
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
