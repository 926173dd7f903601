import {View} from 'react-native';
import TabItem from '../../components/common/TabBar/TabItem';
import {REQUIRED_TAB_NAME} from '../../domain/menuTabs';
import styles from './MenuBar.style';

/** A picture of the bottom of a phone with the tab bar. */
export default function MenuBarPreview({menuTabs}) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Menu bar: ${menuTabs.join(', ')}`}
      style={styles.device}>
      <View style={styles.bar}>
        <View style={styles.tabs}>
          {menuTabs.map(tabName => (
            <TabItem
              key={tabName}
              tabName={tabName}
              isActive={tabName === REQUIRED_TAB_NAME}
            />
          ))}
        </View>
        <View style={styles.homeIndicator} />
      </View>
    </View>
  );
}
