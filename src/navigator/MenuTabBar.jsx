import {useEffect, useEffectEvent} from 'react';
import {useSelector} from 'react-redux';
import TabBar from '../components/common/TabBar';
import {REQUIRED_TAB_NAME} from '../domain/menuTabs';
import {selectSettings} from '../stores/slices/settings/selectors';

/** Connects the tab bar to the navigator and to the user's menu bar setting. */
export default function MenuTabBar({
  state: navigationState,
  descriptors,
  navigation,
}) {
  const menuTabs = useSelector(state => selectSettings(state).menuTabs);
  const activeTabName = navigationState.routeNames[navigationState.index];

  const leaveHiddenTab = useEffectEvent(() => {
    if (!menuTabs.includes(activeTabName)) {
      navigation.jumpTo(REQUIRED_TAB_NAME);
    }
  });
  useEffect(() => {
    leaveHiddenTab();
  }, [menuTabs]);

  const activeRoute = navigationState.routes[navigationState.index];
  if (descriptors[activeRoute.key].options.tabBarStyle?.display === 'none') {
    return null;
  }
  return (
    <TabBar
      tabNames={menuTabs}
      activeTabName={activeTabName}
      onSelect={navigation.jumpTo}
    />
  );
}
