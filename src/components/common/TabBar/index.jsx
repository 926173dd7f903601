import {Platform, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import useLayout from '../../../hooks/useLayout';
import Logo from '../Logo';
import Touchable from '../Touchable';
import styles from './style';
import TabItem from './TabItem';

// iOS has no trait for `tab` or `tablist`; VoiceOver reads the children of a `tabbar` as tabs.
const TAB_LIST_PROPS = Platform.select({
  ios: {accessibilityRole: 'tabbar'},
  default: {role: 'tablist'},
});

/** The bar below the tabs, or the rail beside them on a wide screen. */
export default function TabBar({tabNames, activeTabName, onSelect}) {
  const {hasTabRail, isSplitView} = useLayout();
  return (
    <SafeAreaView
      edges={
        hasTabRail ? ['top', 'bottom', 'left'] : ['bottom', 'left', 'right']
      }
      style={hasTabRail ? styles.rail : styles.bar}>
      {isSplitView && <Logo style={styles.logo} />}
      <View
        {...TAB_LIST_PROPS}
        collapsable={false}
        style={hasTabRail ? styles.railTabs : styles.barTabs}>
        {tabNames.map(tabName => (
          <Touchable
            key={tabName}
            role="tab"
            label={tabName}
            aria-selected={tabName === activeTabName}
            onPress={() => onSelect(tabName)}
            style={hasTabRail ? styles.railTab : styles.barTab}>
            <TabItem tabName={tabName} isActive={tabName === activeTabName} />
          </Touchable>
        ))}
      </View>
    </SafeAreaView>
  );
}
