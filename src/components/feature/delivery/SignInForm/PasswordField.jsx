import {useState} from 'react';
import {View} from 'react-native';
import FormTextField from '../../../common/Form/FormTextField';
import IconButton from '../../../common/IconButton';
import styles from './style';

const MAX_PASSWORD_LENGTH = 256;

const getPasswordError = text => (text === '' ? 'Type your password.' : null);

export default function PasswordField({isReadOnly}) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View>
      <FormTextField
        name="password"
        label="Password"
        secureTextEntry={!isRevealed}
        autoCapitalize="none"
        autoComplete="current-password"
        returnKeyType="go"
        maxLength={MAX_PASSWORD_LENGTH}
        readOnly={isReadOnly}
        getError={getPasswordError}
        style={styles.passwordInput}
      />
      <View style={styles.revealButton}>
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      </View>
    </View>
  );
}
