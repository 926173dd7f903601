import {ScrollView, View} from 'react-native';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/common/EmptyState';
import StackScreen from '../../components/common/StackScreen';
import DeliveryPanel from '../../components/feature/delivery/DeliveryPanel';
import ReportPages from '../../components/feature/report/ReportPages';
import ReportShareList from '../../components/feature/report/ReportShareList';
import ReportShareMenu from '../../components/feature/report/ReportShareMenu';
import useLayout from '../../hooks/useLayout';
import {selectDayById} from '../../stores/slices/days/selectors';
import {selectTakesByDayId} from '../../stores/slices/takes/selectors';
import styles from './ReportPreview.style';

export default function ReportPreviewScreen({navigation, route}) {
  const {dayId} = route.params;
  const {dayNumber} = useSelector(state => selectDayById(state, dayId));
  const takeCount = useSelector(
    state => selectTakesByDayId(state, dayId).length,
  );
  const {isShort, isSplitView} = useLayout();
  const hasSideColumn = isShort || isSplitView;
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
      <View style={[styles.body, hasSideColumn && styles.columns]}>
        <View style={styles.pages}>
          <ReportPages dayId={dayId} takeCount={takeCount} />
        </View>
        <View style={hasSideColumn ? styles.sideColumn : styles.bottomPanel}>
          {isSplitView && (
            <ScrollView alwaysBounceVertical={false} style={styles.shareList}>
              <ReportShareList dayId={dayId} />
            </ScrollView>
          )}
          <DeliveryPanel dayId={dayId} />
        </View>
      </View>
    </StackScreen>
  );
}
