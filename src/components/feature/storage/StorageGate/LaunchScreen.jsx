import {format} from 'date-fns/format';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectLoadFailure} from '../../../../stores/slices/storageStatus/selectors';
import {retryLoad} from '../../../../stores/slices/storageStatus/thunks';
import Banner from '../../../common/Banner';
import EmptyState from '../../../common/EmptyState';
import Screen from '../../../common/Screen';
import Text from '../../../common/Text';
import FAILURE_TEXTS from './failureTexts';
import LoadingView from './LoadingView';
import styles from './style';

export default function LaunchScreen() {
  const dispatch = useDispatch();
  const loadFailure = useSelector(selectLoadFailure);
  // A retry can fail too quickly for the loading view to show.
  const [retryTime, setRetryTime] = useState(null);

  if (!loadFailure) {
    return <LoadingView />;
  }

  function handleRetry() {
    setRetryTime(new Date());
    dispatch(retryLoad());
  }

  return (
    <Screen>
      <EmptyState
        {...FAILURE_TEXTS[loadFailure.reason]}
        action={{label: 'Retry', onPress: handleRetry}}>
        <Banner
          icon="shield-check-outline"
          message="Nothing has been overwritten. Don’t delete the app: that would delete your takes too."
          style={styles.warning}
        />
        {Boolean(loadFailure.detail) && (
          <Text
            selectable
            variant="caption"
            color="textSecondary"
            isCentered
            numberOfLines={3}
            style={styles.detail}>
            Details: {loadFailure.detail}
          </Text>
        )}
        {retryTime && (
          <Text role="alert" variant="caption" color="textSecondary">
            Tried again at {format(retryTime, 'HH:mm:ss')}
          </Text>
        )}
      </EmptyState>
    </Screen>
  );
}
