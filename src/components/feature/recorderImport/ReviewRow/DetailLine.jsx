import {View} from 'react-native';
import Icon from '../../../common/Icon';
import Text from '../../../common/Text';
import styles from './style';

export default function DetailLine({
  label,
  text,
  replacedText,
  unusedText,
  icon,
  color,
  isMonospaced,
}) {
  const textProps = {
    variant: isMonospaced ? 'monoSmall' : 'caption',
    numberOfLines: 3,
  };
  return (
    <View style={styles.line}>
      <View style={styles.lineIcon}>
        {icon && (
          <Icon name={icon} size={14} color={color ?? 'textSecondary'} />
        )}
      </View>
      <Text variant="caption" color="textSecondary" style={styles.lineLabel}>
        {label}
      </Text>
      <View style={styles.lineValues}>
        <Text color={color} {...textProps}>
          {text}
        </Text>
        {Boolean(replacedText) && (
          <Text color="textSecondary" style={styles.replaced} {...textProps}>
            {replacedText}
          </Text>
        )}
        {Boolean(unusedText) && (
          <Text color="textSecondary" {...textProps}>
            {`Recorder has ${unusedText}`}
          </Text>
        )}
      </View>
    </View>
  );
}
