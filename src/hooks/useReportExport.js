import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {formatCount} from '../domain/formats';
import {getDurationSeconds} from '../domain/timecode';
import {
  shareDayAle,
  shareDayCsv,
  shareProjectCsv,
} from '../stores/slices/reports/exportThunks';
import {
  selectProjectTakeCount,
  selectTakesByDayId,
} from '../stores/slices/takes/selectors';
import useActiveProject from './useActiveProject';
import useToast from './useToast';

function describeAle(takeCount, omittedCount) {
  const includedCount = takeCount - omittedCount;
  const summary = `${formatCount(includedCount, 'take')}, for the editor’s bin`;
  return omittedCount === 0
    ? summary
    : `${summary}. Leaves out ${formatCount(omittedCount, 'take')} without both timecodes.`;
}

/** Returns the MenuSheet items that share a day of the open project as CSV or ALE. */
export default function useReportExport(dayId) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {id: projectId, frameRate} = useActiveProject().project;
  const takes = useSelector(state => selectTakesByDayId(state, dayId));
  const projectTakeCount = useSelector(state =>
    selectProjectTakeCount(state, projectId),
  );
  const untimedTakeCount = useMemo(
    () =>
      takes.filter(
        ({startTc, endTc}) =>
          getDurationSeconds(startTc, endTc, frameRate) === null,
      ).length,
    [takes, frameRate],
  );

  async function shareExport(thunk) {
    try {
      await dispatch(thunk);
    } catch {
      showToast({
        tone: 'error',
        message:
          'The file couldn’t be shared. Check your free space, then try again.',
      });
    }
  }

  return [
    {
      icon: 'file-delimited-outline',
      title: 'CSV of this day',
      subtitle: `${formatCount(takes.length, 'take')}, for a spreadsheet`,
      isDisabled: takes.length === 0,
      onPress: () => shareExport(shareDayCsv(dayId)),
    },
    {
      icon: 'file-table-box-multiple-outline',
      title: 'CSV of the whole project',
      subtitle: `${formatCount(projectTakeCount, 'take')}, day by day`,
      isDisabled: projectTakeCount === 0,
      onPress: () => shareExport(shareProjectCsv(projectId)),
    },
    {
      icon: 'movie-edit-outline',
      title: 'Avid ALE of this day',
      subtitle: describeAle(takes.length, untimedTakeCount),
      isDisabled: takes.length === untimedTakeCount,
      onPress: () => shareExport(shareDayAle(dayId)),
    },
  ];
}
