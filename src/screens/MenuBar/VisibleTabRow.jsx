import {View} from 'react-native';
import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import {TAB_ICONS} from '../../constants/tabs';
import {REQUIRED_TAB_NAME} from '../../domain/menuTabs';
import styles from './MenuBar.style';

/** `onMove` receives the change of index, -1 or 1. */
export default function VisibleTabRow({
  tabName,
  isFirst,
  isLast,
  onMove,
  onHide,
}) {
  const isRequired = tabName === REQUIRED_TAB_NAME;
  return (
    <ListRow
      icon={TAB_ICONS[tabName]}
      title={tabName}
      subtitle={isRequired ? 'Always shown' : undefined}
      action={
        <View style={styles.rowActions}>
          <IconButton
            icon="arrow-up"
            label={`Move ${tabName} up`}
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${tabName} down`}
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
          <IconButton
            icon={isRequired ? 'lock-outline' : 'minus-circle'}
            label={`Hide ${tabName}`}
            color={isRequired ? 'text' : 'error'}
            isDisabled={isRequired}
            onPress={onHide}
          />
        </View>
      }
    />
  );
}
