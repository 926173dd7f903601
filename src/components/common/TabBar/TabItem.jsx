import {View} from 'react-native';
import {TAB_ICONS} from '../../../constants/tabs';
import GradientFill from '../GradientFill';
import Icon from '../Icon';
import Text from '../Text';
import styles from './style';

/** The round icon and the label of one tab. */
export default function TabItem({tabName, isActive}) {
  return (
    <View style={styles.item}>
      <View style={styles.disc}>
        {isActive && <GradientFill gradient="active" />}
        <Icon
          name={TAB_ICONS[tabName]}
          size={20}
          color={isActive ? 'textOnAccent' : 'textSecondary'}
        />
      </View>
      <Text
        variant="captionStrong"
        color={isActive ? 'textAccent' : 'textSecondary'}
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
        style={styles.label}>
        {tabName}
      </Text>
    </View>
  );
}
