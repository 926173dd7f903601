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

export default function ReportScreen() {
  const project = useSelector(selectActiveProject);
  const day = useSelector(selectCurrentDay);
  const {selectedTake, isSceneFocused, openTake} = useTakeSelection(day?.id);
  const dayForm = useDisclosure();

  return (
    <TabScreen
      sidePanel={
        selectedTake && (
          <TakeEditor
            take={selectedTake}
            isSceneFocused={isSceneFocused}
            onOpenTake={openTake}
          />
        )
      }>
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
