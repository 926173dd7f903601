import {useState} from 'react';
import {View} from 'react-native';
import useLayout from '../../../../hooks/useLayout';
import Button from '../../../common/Button';
import Icon from '../../../common/Icon';
import ScrollContent from '../../../common/ScrollContent';
import Text from '../../../common/Text';
import TextField from '../../../common/TextField';
import styles from './style';

// The limit of the PDF 2.0 standard security handler.
const MAX_PASSWORD_LENGTH = 127;

/** `rejectedPassword` is the last attempt, or empty before the first. */
export default function PasswordForm({rejectedPassword, onSubmit}) {
  const {isShort} = useLayout();
  const [password, setPassword] = useState('');
  const [error, setError] = useState(
    rejectedPassword ? 'That password is wrong. Try again.' : null,
  );

  function changePassword(text) {
    setPassword(text);
    setError(null);
  }

  function submitPassword() {
    if (password === '') {
      setError('Type the password.');
    } else {
      onSubmit(password);
    }
  }

  return (
    <ScrollContent contentStyle={styles.passwordForm}>
      {!isShort && (
        <View style={styles.lockDisc}>
          <Icon name="lock-outline" size={36} color="accent" />
        </View>
      )}
      <View style={styles.passwordTitles}>
        <Text role="heading" variant="title" isCentered>
          This PDF is locked
        </Text>
        <Text variant="small" color="textSecondary" isCentered>
          Type the password that came with it.
        </Text>
      </View>
      <TextField
        label="Password"
        value={password}
        error={error}
        maxLength={MAX_PASSWORD_LENGTH}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="go"
        onChangeText={changePassword}
        onSubmitEditing={submitPassword}
      />
      <Button label="Unlock" variant="primary" onPress={submitPassword} />
    </ScrollContent>
  );
}
