import {View} from 'react-native';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/common/EmptyState';
import StackScreen from '../../components/common/StackScreen';
import ReportPages from '../../components/feature/report/ReportPages';
import ReportShareMenu from '../../components/feature/report/ReportShareMenu';
import {selectDayById} from '../../stores/slices/days/selectors';
import {selectTakesByDayId} from '../../stores/slices/takes/selectors';
import styles from './ReportPreview.style';

export default function ReportPreviewScreen({navigation, route}) {
  const {dayId} = route.params;
  const {dayNumber} = useSelector(state => selectDayById(state, dayId));
  const takeCount = useSelector(
    state => selectTakesByDayId(state, dayId).length,
  );
  const title = `Day ${dayNumber} report`;

  if (takeCount === 0) {
    return (
      <StackScreen title={title}>
        <EmptyState
          icon="file-document-outline"
          title={`No takes on Day ${dayNumber}`}
          message="Log a take first. The report then builds itself."
          action={{label: 'Back to takes', onPress: navigation.goBack}}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={title}
      headerActions={<ReportShareMenu dayId={dayId} />}>
      <View style={styles.pages}>
        <ReportPages dayId={dayId} takeCount={takeCount} />
      </View>
    </StackScreen>
  );
}
