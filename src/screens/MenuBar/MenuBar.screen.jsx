import {View} from 'react-native';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import ListRow from '../../components/common/ListRow';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import StackScreen from '../../components/common/StackScreen';
import {TAB_ICONS, TAB_NAMES} from '../../constants/tabs';
import {
  hasDefaultTabs,
  hideTab,
  listHiddenTabs,
  moveTab,
  showTab,
} from '../../domain/menuTabs';
import useLayout from '../../hooks/useLayout';
import useSettings from '../../hooks/useSettings';
import styles from './MenuBar.style';
import MenuBarPreview from './MenuBarPreview';
import VisibleTabRow from './VisibleTabRow';

export default function MenuBarScreen() {
  const {isShort} = useLayout();
  const {settings, saveSettings} = useSettings();
  const {menuTabs} = settings;
  const hiddenTabs = listHiddenTabs(menuTabs);
  const saveTabs = nextTabs => saveSettings({menuTabs: nextTabs});

  return (
    <StackScreen title="Menu bar">
      <View style={[styles.layout, isShort && styles.sideBySide]}>
        <View style={[styles.preview, isShort && styles.sidePreview]}>
          <Section footnote="Your menu bar is the same in every project.">
            <MenuBarPreview menuTabs={menuTabs} />
          </Section>
        </View>
        <ScrollContent>
          <Section title="Shown">
            <Card>
              {menuTabs.map((tabName, index) => (
                <VisibleTabRow
                  key={tabName}
                  tabName={tabName}
                  isFirst={index === 0}
                  isLast={index === menuTabs.length - 1}
                  onMove={offset =>
                    saveTabs(moveTab(menuTabs, tabName, index + offset))
                  }
                  onHide={() => saveTabs(hideTab(menuTabs, tabName))}
                />
              ))}
            </Card>
          </Section>
          {hiddenTabs.length > 0 && (
            <Section title="Hidden">
              <Card>
                {hiddenTabs.map(tabName => (
                  <ListRow
                    key={tabName}
                    icon={TAB_ICONS[tabName]}
                    title={tabName}
                    accessibilityLabel={`Show ${tabName}`}
                    trailing={
                      <Icon name="plus-circle" size={24} color="success" />
                    }
                    onPress={() => saveTabs(showTab(menuTabs, tabName))}
                  />
                ))}
              </Card>
            </Section>
          )}
          {!hasDefaultTabs(menuTabs) && (
            <Button
              label="Reset the menu bar"
              icon="restore"
              onPress={() => saveTabs(TAB_NAMES)}
            />
          )}
        </ScrollContent>
      </View>
    </StackScreen>
  );
}
