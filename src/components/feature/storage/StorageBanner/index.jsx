import {View} from 'react-native';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {formatCount} from '../../../../domain/formats';
import useToast from '../../../../hooks/useToast';
import {selectProjectById} from '../../../../stores/slices/projects/selectors';
import {setDamagedTakes} from '../../../../stores/slices/storageStatus';
import {
  selectDamagedTakeDays,
  selectIsSaveFailed,
} from '../../../../stores/slices/storageStatus/selectors';
import {flushStorage} from '../../../../stores/slices/storageStatus/thunks';
import Banner from '../../../common/Banner';
import styles from './style';

function selectDamageMessage(state) {
  const days = selectDamagedTakeDays(state);
  if (days.length === 0) {
    return null;
  }
  const [{dayNumber, projectId}] = days;
  const projectName = selectProjectById(state, projectId).name;
  const otherDayCount = new Set(days).size - 1;
  const otherDays =
    otherDayCount > 0 ? ` and ${formatCount(otherDayCount, 'other day')}` : '';
  return `${formatCount(days.length, 'damaged take')} on Day ${dayNumber} of ${projectName}${otherDays} can’t be shown or printed.`;
}

function SaveFailedBanner() {
  const store = useStore();
  const showToast = useToast();

  async function retrySave() {
    await store.dispatch(flushStorage());
    showToast(
      selectIsSaveFailed(store.getState())
        ? {tone: 'error', message: 'Still not saved. Free up space and retry.'}
        : {message: 'All changes saved'},
    );
  }

  return (
    <Banner
      tone="error"
      icon="content-save-alert-outline"
      message="Changes not saved. Storage may be full. Don’t quit the app."
      action={{label: 'Retry', onPress: retrySave}}
    />
  );
}

/** Shows one banner at a time, and a failed save first. */
export default function StorageBanner() {
  const dispatch = useDispatch();
  const isSaveFailed = useSelector(selectIsSaveFailed);
  const damageMessage = useSelector(selectDamageMessage);

  if (!isSaveFailed && !damageMessage) {
    return null;
  }
  return (
    <View style={styles.container}>
      {isSaveFailed ? (
        <SaveFailedBanner />
      ) : (
        <Banner
          message={damageMessage}
          action={{
            label: 'Dismiss',
            onPress: () => dispatch(setDamagedTakes([])),
          }}
        />
      )}
    </View>
  );
}
