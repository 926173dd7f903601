import {ScrollView, useWindowDimensions, View} from 'react-native';
import Button from '../Button';
import Icon from '../Icon';
import Spinner from '../Spinner';
import Text from '../Text';
import styles from './style';

const FULL_SIZE_MIN_HEIGHT = 700;

/**
 * Fills the space of missing content and says what to do next. `action` and
 * `secondaryAction` are Button props; `isLoading` replaces the icon by a spinner.
 */
export default function EmptyState({
  icon,
  isLoading = false,
  title,
  message,
  action,
  secondaryAction,
  children,
}) {
  const isSmall = useWindowDimensions().height < FULL_SIZE_MIN_HEIGHT;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <View style={[styles.disc, isSmall && styles.smallDisc]}>
        {isLoading ? (
          <Spinner size="large" label={title} />
        ) : (
          <Icon name={icon} size={isSmall ? 32 : 52} color="accent" />
        )}
      </View>
      <Text role="heading" variant="title" isCentered style={styles.text}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text
          variant="small"
          color="textSecondary"
          isCentered
          style={styles.text}>
          {message}
        </Text>
      )}
      {children}
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && (
            <Button variant="primary" style={styles.action} {...action} />
          )}
          {secondaryAction && (
            <Button style={styles.action} {...secondaryAction} />
          )}
        </View>
      )}
    </ScrollView>
  );
}
