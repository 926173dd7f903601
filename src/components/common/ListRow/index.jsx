import {View} from 'react-native';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './style';

/**
 * A row of a Card. `leading`, `children` and `trailing` are part of the pressable
 * area; `action` is a separate control beside it. Passing `isSelected` makes the
 * row a radio button.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  hasChevron = false,
  isSelected,
  isDestructive = false,
  isDisabled,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  children,
  onPress,
}) {
  const content = (
    <>
      {leading}
      {icon && (
        <View
          style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
          <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />
        </View>
      )}
      <View style={styles.labels}>
        <Text
          variant="bodyStrong"
          color={isDestructive ? 'error' : 'text'}
          numberOfLines={2}
          style={styles.title}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
      {isSelected && <Icon name="check" color="accent" />}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );
  const contentStyle = [styles.content, action && styles.contentBesideAction];

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'radio'}
          label={accessibilityLabel}
          aria-checked={isSelected}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}
