import {useEffect, useState} from 'react';
import {View} from 'react-native';
import Logo from '../../../common/Logo';
import Spinner from '../../../common/Spinner';
import Text from '../../../common/Text';
import styles, {LOGO_SIZE} from './style';

const PROGRESS_DELAY_MS = 1000;

/** Matches the native launch screen, so a quick load shows no transition. */
export default function LoadingView() {
  const [isProgressVisible, setIsProgressVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsProgressVisible(true),
      PROGRESS_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={styles.loading}>
      <Logo size={LOGO_SIZE} />
      {isProgressVisible && (
        <View style={styles.progress}>
          <Spinner />
          <Text variant="small" color="textSecondary">
            Opening your projects…
          </Text>
        </View>
      )}
    </View>
  );
}
