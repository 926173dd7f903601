import {format} from 'date-fns/format';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {joinDetails} from '../../../../domain/formats';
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

  const details = joinDetails(
    retryTime && `Tried again at ${format(retryTime, 'HH:mm:ss')}`,
    loadFailure.detail && `Details: ${loadFailure.detail}`,
  );
  return (
    <Screen>
      <EmptyState
        {...FAILURE_TEXTS[loadFailure.reason]}
        action={{label: 'Retry', onPress: handleRetry}}>
        <Banner
          icon="shield-check-outline"
          message="Nothing was overwritten. Don’t delete the app: it holds your takes."
          style={styles.warning}
        />
        {Boolean(details) && (
          <Text
            selectable

            variant="caption"
            color="textSecondary"
            isCentered
            numberOfLines={3}
            style={styles.details}>
            {details}
          </Text>
        )}
      </EmptyState>
    </Screen>
  );
}
