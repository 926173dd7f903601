import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import {useStore} from 'react-redux';
import {colors} from '../constants/theme';
import {selectActiveProject} from '../stores/slices/projects/selectors';
import ROUTES from './config/routeNames';
import {STACK_SCREENS} from './config/routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    primary: colors.accent,
  },
};

/** The app starts in the project that was opened last. */
function createInitialState(state) {
  const routeNames = selectActiveProject(state)
    ? [ROUTES.Projects, ROUTES.ProjectTabs]
    : [ROUTES.Projects];
  return {routes: routeNames.map(name => ({name}))};
}

export default function AppNavigator() {
  const store = useStore();
  const [initialState] = useState(() => createInitialState(store.getState()));
  return (
    <NavigationContainer theme={NAVIGATION_THEME} initialState={initialState}>
      <Stack.Navigator
        initialRouteName={ROUTES.Projects}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name={ROUTES.ProjectTabs} component={TabNavigator} />
        {Object.entries(STACK_SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
