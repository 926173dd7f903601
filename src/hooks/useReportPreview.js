import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  GENERATION_STATUS,
  selectGenerationStatus,
} from '../stores/slices/reportGenerations';
import {selectReportByDayId} from '../stores/slices/reports/selectors';
import {
  ensureCurrentReport,
  generateReport,
} from '../stores/slices/reports/thunks';

/** Makes the day's report current on mount, and follows every generation of it. */
export default function useReportPreview(dayId) {
  const dispatch = useDispatch();
  const report = useSelector(state => selectReportByDayId(state, dayId));
  const status = useSelector(state => selectGenerationStatus(state, dayId));
  // Keeps the viewer from opening a file that is about to be replaced.
  const [isPreparing, setIsPreparing] = useState(true);

  // Never rejects: a failure reaches the screen through the generation status.
  const runThunk = useCallback(
    thunk => Promise.allSettled([dispatch(thunk)]),
    [dispatch],
  );

  useEffect(() => {
    runThunk(ensureCurrentReport(dayId)).then(() => setIsPreparing(false));
  }, [dayId, runThunk]);

  return {
    report,
    isPreparing,
    isGenerating: status === GENERATION_STATUS.generating,
    hasFailed: status === GENERATION_STATUS.failed,
    regenerateReport: () => runThunk(generateReport(dayId)),
  };
}
