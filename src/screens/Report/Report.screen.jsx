import {View} from 'react-native';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/common/EmptyState';
import DayFormSheet from '../../components/feature/days/DayFormSheet';
import TabScreen from '../../components/feature/projects/TabScreen';
import TakeEditor from '../../components/feature/takes/TakeEditor';
import useDisclosure from '../../hooks/useDisclosure';
import useTakeSelection from '../../hooks/useTakeSelection';
import {selectCurrentDay} from '../../stores/slices/days/selectors';
import {selectActiveProject} from '../../stores/slices/projects/selectors';
import DayLog from './DayLog';
import PastDayBanner from './PastDayBanner';
import styles from './Report.style';

export default function ReportScreen() {
  const project = useSelector(selectActiveProject);
  const day = useSelector(selectCurrentDay);
  const {selectedTake, isSceneFocused, openTake, pinSelection} =
    useTakeSelection(day?.id);
  const dayForm = useDisclosure();

  // Returns false, so that the touched control still becomes the responder.
  function handleEditorTouch() {
    pinSelection();
    return false;
  }

  return (
    <TabScreen
      sidePanel={
        selectedTake && (
          <View
            onStartShouldSetResponderCapture={handleEditorTouch}
            style={styles.editor}>
            <TakeEditor
              take={selectedTake}
              isSceneFocused={isSceneFocused}
              onOpenTake={openTake}
            />
          </View>
        )
      }>
      {day && <PastDayBanner day={day} onAddDay={dayForm.open} />}
      {day ? (
        <DayLog
          key={day.id}
          day={day}
          frameRate={project.frameRate}
          selectedTakeId={selectedTake?.id}
          onOpenTake={openTake}
        />
      ) : (
        <EmptyState
          icon="calendar-plus"
          title="No shooting day yet"
          message="Add a day, then log its takes here."
          action={{label: 'Add Day 1', onPress: dayForm.open}}
        />
      )}
      <DayFormSheet
        isVisible={dayForm.isVisible}
        projectId={project.id}
        onClose={dayForm.close}
      />
    </TabScreen>
  );
}
