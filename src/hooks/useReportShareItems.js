import {useDispatch, useSelector} from 'react-redux';
import {getReportFileName} from '../domain/report/fileName';
import {shareReportPdf} from '../stores/slices/delivery/shareThunks';
import {selectReportSources} from '../stores/slices/reports/selectors';
import useReportExport from './useReportExport';
import useToast from './useToast';

/** Returns the ListRow props of each format in which a day's report can be shared. */
export default function useReportShareItems(dayId) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const exportItems = useReportExport(dayId);
  const fileName = useSelector(state =>
    getReportFileName(selectReportSources(state, dayId), 'pdf'),
  );

  async function sharePdf() {
    try {
      await dispatch(shareReportPdf(dayId));
    } catch {
      showToast({
        tone: 'error',
        message: 'The PDF couldn’t be shared. Try again.',
      });
    }
  }

  return [
    {
      icon: 'file-pdf-box',
      title: 'Share PDF',
      subtitle: fileName,
      onPress: sharePdf,
    },
    ...exportItems,
  ];
}
