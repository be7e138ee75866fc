import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState, type ComponentType, type FC} from 'react';
import {useRuntime} from '../hooks/runtime';
import {draftChanged, type FormDraft} from '../redux/draft';
import type {StackRoutes} from '../screens/routes';
import {colors} from '../theme';
import {guardScreen} from './guardScreen';
import {STACK_SCREENS, WITHOUT_BACK_SWIPE} from './screens';

const Stack = createNativeStackNavigator<StackRoutes>();
const THEME = {...DefaultTheme, colors: {...DefaultTheme.colors, background: colors.pageTop}};

/** After a kill, the app opens on the form that was being filled in. */
const resuming = (draft: FormDraft | null): InitialState | undefined => {
  if (!draft || !(draft.screen in STACK_SCREENS)) {
    return undefined;
  }
  const {jobId} = draft.params;
  const job = jobId ? [{name: 'JobDetail', params: {jobId}}] : [];
  return {routes: [{name: 'Tabs'}, ...job, {name: draft.screen, params: draft.params}]};
};

const RootStack: FC = () => {
  const {store, services} = useRuntime();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [initialState] = useState(() => resuming(store.getState().draft.form));

  useEffect(
    () =>
      services.system.onBack(() => {
        const canGoBack = navigation.canGoBack();
        if (canGoBack) {
          navigation.goBack();
        }
        return canGoBack;
      }),
    [navigation, services],
  );

  // A draft lives exactly as long as its form is open.
  const dropOrphanedDraft = (state: NavigationState | undefined): void => {
    const draft = store.getState().draft.form;
    if (draft && !state?.routes.some(route => route.name === draft.screen)) {
      store.dispatch(draftChanged(null));
    }
  };

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      initialState={initialState}
      documentTitle={{enabled: false}}
      onStateChange={dropOrphanedDraft}>
      <Stack.Navigator
        screenLayout={guardScreen}
        screenOptions={({route}) => ({
          headerShown: false,
          gestureEnabled: !WITHOUT_BACK_SWIPE.includes(route.name),
        })}>
        {Object.entries(STACK_SCREENS).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackRoutes}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootStack;
