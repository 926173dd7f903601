import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import ROUTES from '../navigator/config/routeNames';
import {selectUploadProgress} from '../stores/slices/delivery/selectors';
import {
  mailReport,
  shareReportLink,
} from '../stores/slices/delivery/shareThunks';
import {uploadReport} from '../stores/slices/delivery/uploadThunks';
import {
  GENERATION_STATUS,
  selectGenerationStatus,
} from '../stores/slices/reportGenerations';
import {selectReportByDayId} from '../stores/slices/reports/selectors';
import useSettings from './useSettings';
import useToast from './useToast';

/** The upload and mail of a day's report. `report` is undefined before the first generation. */
export default function useReportDelivery(dayId) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const showToast = useToast();
  const {cloudConnected} = useSettings().settings;
  const report = useSelector(state => selectReportByDayId(state, dayId));
  const progress = useSelector(state => selectUploadProgress(state, dayId));
  const [isOpeningMail, setIsOpeningMail] = useState(false);

  async function runThunk(thunk, errorMessage) {
    try {
      await dispatch(thunk);
    } catch {
      // The preview itself shows a failed generation.
      const status = selectGenerationStatus(store.getState(), dayId);
      if (status !== GENERATION_STATUS.failed) {
        showToast({tone: 'error', message: errorMessage});
      }
    }
  }

  function startUpload() {
    if (cloudConnected) {
      runThunk(uploadReport(dayId), 'The upload couldn’t start. Try again.');
    } else {
      navigation.navigate(ROUTES.CloudAccount, {uploadDayId: dayId});
    }
  }

  async function openMail() {
    setIsOpeningMail(true);
    await runThunk(
      mailReport(dayId),
      'The mail couldn’t be prepared. Check your free space, then try again.',
    );
    setIsOpeningMail(false);
  }

  return {
    report,
    progress,
    isUploading: progress !== undefined,
    isOpeningMail,
    startUpload,
    openMail,
    openAccount: () => navigation.navigate(ROUTES.CloudAccount),
    shareLink: () =>
      runThunk(
        shareReportLink(dayId),
        'The link couldn’t be shared. Try again.',
      ),
  };
}
