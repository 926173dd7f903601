import {View} from 'react-native';
import ListRow from '../ListRow';
import Touchable from '../Touchable';
import styles from './style';

/** A row of a Card. The whole row is the switch, which makes a large touch target. */
export default function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  isDisabled,
  onValueChange,
}) {
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onValueChange(!value)}>
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}
