import {useDispatch, useSelector} from 'react-redux';
import {formatLongDate} from '../../../../domain/calendarDate';
import {formatCount, joinDetails} from '../../../../domain/formats';
import {setCurrentDay} from '../../../../stores/slices/days';
import {selectDaysByProjectId} from '../../../../stores/slices/days/selectors';
import {selectTakesByDayId} from '../../../../stores/slices/takes/selectors';
import Card from '../../../common/Card';
import IconButton from '../../../common/IconButton';
import ListRow from '../../../common/ListRow';
import ReportStatus from '../../report/ReportStatus';

function DayRow({day, onSelect, onOpenMenu}) {
  const takeCount = useSelector(
    state => selectTakesByDayId(state, day.id).length,
  );
  const title = `Day ${day.dayNumber}`;
  return (
    <ListRow
      title={joinDetails(title, day.location)}
      subtitle={joinDetails(
        formatLongDate(day.date),
        formatCount(takeCount, 'take'),
      )}
      isSelected={day.isCurrent}
      action={
        onOpenMenu && (
          <IconButton
            icon="dots-vertical"
            label={`Options for ${title}`}
            onPress={() => onOpenMenu({day, takeCount})}
          />
        )
      }
      onPress={() => onSelect(day)}>
      <ReportStatus dayId={day.id} />
    </ListRow>
  );
}

/** The project's days, latest first. A tap makes a day current. `onOpenMenu` receives `{day, takeCount}`. */
export default function DayList({projectId, onDaySelected, onOpenMenu}) {
  const dispatch = useDispatch();
  const days = useSelector(state => selectDaysByProjectId(state, projectId));

  function selectDay(day) {
    onDaySelected();
    dispatch(setCurrentDay({dayId: day.id}));
  }

  return (
    <Card>
      {days.toReversed().map(day => (
        <DayRow
          key={day.id}
          day={day}
          onSelect={selectDay}
          onOpenMenu={onOpenMenu}
        />
      ))}
    </Card>
  );
}
