import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {FC, ReactElement} from 'react';
import JobListScreen from '../screens/jobs/JobListScreen';
import type {TabRoutes} from '../screens/routes';
import SettingsScreen from '../screens/settings/SettingsScreen';
import {guardScreen} from './guardScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

const HomeTabs: FC = () => (
  <Tabs.Navigator
    tabBar={renderTabBar}
    screenLayout={guardScreen}
    screenOptions={{headerShown: false}}>
    <Tabs.Screen name="Jobs" component={JobListScreen} />
    <Tabs.Screen name="Settings" component={SettingsScreen} />
  </Tabs.Navigator>
);

export default HomeTabs;
