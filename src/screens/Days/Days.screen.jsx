import {useSelector} from 'react-redux';
import BottomActions from '../../components/common/BottomActions';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ScrollContent from '../../components/common/ScrollContent';
import StackScreen from '../../components/common/StackScreen';
import DayFormSheet from '../../components/feature/days/DayFormSheet';
import DayList from '../../components/feature/days/DayList';
import DayMenu from '../../components/feature/days/DayMenu';
import useDisclosure from '../../hooks/useDisclosure';
import {selectCurrentDay} from '../../stores/slices/days/selectors';
import {selectActiveProject} from '../../stores/slices/projects/selectors';

export default function DaysScreen({navigation}) {
  const project = useSelector(selectActiveProject);
  const hasDays = Boolean(useSelector(selectCurrentDay));
  const formSheet = useDisclosure();
  const menu = useDisclosure();

  return (
    <StackScreen title="Shooting days">
      {hasDays ? (
        <ScrollContent>
          <DayList
            projectId={project.id}
            onDaySelected={navigation.goBack}
            onOpenMenu={menu.openWith}
          />
        </ScrollContent>
      ) : (
        <EmptyState
          icon="calendar-plus"
          title="No shooting day yet"
          message="Each day has its own takes and its own sound report."
        />
      )}
      <BottomActions>
        <Button
          label="Add day"
          icon="plus"
          variant="primary"
          onPress={formSheet.open}
        />
      </BottomActions>
      <DayFormSheet
        isVisible={formSheet.isVisible}
        projectId={project.id}
        onClose={formSheet.close}
      />
      {menu.subject && (
        <DayMenu
          isVisible={menu.isVisible}
          day={menu.subject.day}
          takeCount={menu.subject.takeCount}
          onClose={menu.close}
        />
      )}
    </StackScreen>
  );
}
