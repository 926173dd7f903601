import {View} from 'react-native';
import Button from '../../../common/Button';
import Icon from '../../../common/Icon';
import Spinner from '../../../common/Spinner';
import Text from '../../../common/Text';
import styles from './style';

/** Covers the picture. Without `icon` it shows a spinner. `action` is Button props. */
export default function PlayerMessage({icon, title, message, action}) {
  return (
    <View style={styles.message}>
      {icon ? (
        <Icon name={icon} size={32} color="accent" />
      ) : (
        <Spinner size="large" label={title} />
      )}
      <Text role="alert" variant="cardTitle" isCentered>
        {title}
      </Text>
      <Text
        variant="small"
        color="textSecondary"
        isCentered
        style={styles.messageText}>
        {message}
      </Text>
      {action && (
        <Button variant="primary" isCompact style={styles.action} {...action} />
      )}
    </View>
  );
}
