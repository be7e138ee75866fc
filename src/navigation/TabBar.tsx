import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Briefcase, Settings} from '../components/icons';
import {Flex, Touchable, ThemedText} from '../components/ui';
import {useLocale} from '../hooks/useLocale';
import {colors, radius, shadows, size, space} from '../theme';

const TABS = [
  {name: 'Jobs', label: 'jobs.title', Icon: Briefcase},
  {name: 'Settings', label: 'settings.title', Icon: Settings},
] as const;

const ACTIVE_COLOR = 'primaryDeep';
const INACTIVE_COLOR = 'secondary';

const TabBar: FC<BottomTabBarProps> = ({state, navigation, insets}) => {
  const {t} = useLocale();
  return (
    <View style={styles.background}>
      <Flex row role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
        {TABS.map(({name, label, Icon}) => {
          const current = state.routes[state.index]?.name === name;
          const color = current ? ACTIVE_COLOR : INACTIVE_COLOR;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={current}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <View style={[styles.lozenge, current && styles.current]}>
                <Icon size={size.icon} color={colors[color]} />
              </View>
              <ThemedText variant="badge" color={color} maxFontSizeMultiplier={1.5}>
                {t(label)}
              </ThemedText>
            </Touchable>
          );
        })}
      </Flex>
    </View>
  );
};

const styles = StyleSheet.create({
  background: {backgroundColor: colors.pageFoot},
  bar: {
    justifyContent: 'center',
    backgroundColor: colors.white,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    ...shadows.bar,
  },
  tab: {flex: 1, maxWidth: 240, alignItems: 'center', gap: 2, paddingVertical: space.sm},
  lozenge: {
    width: 56,
    height: 32,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  current: {backgroundColor: colors.selectedFill},
});

export default TabBar;
