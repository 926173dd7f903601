import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import useKeepAwake from '../hooks/useKeepAwake';
import useLayout from '../hooks/useLayout';
import useMasterConnection from '../hooks/useMasterConnection';
import {TAB_SCREENS} from './config/routes';
import MenuTabBar from './MenuTabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <MenuTabBar {...props} />;

/** The tabs of the open project. A tab that the menu bar hides remains a route. */
export default function TabNavigator() {
  const {hasTabRail} = useLayout();
  useKeepAwake();
  useMasterConnection();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarPosition: hasTabRail ? 'left' : 'bottom',
      }}>
      {Object.entries(TAB_SCREENS).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
