import {useState} from 'react';
import {useSelector} from 'react-redux';
import Banner from '../../components/common/Banner';
import {formatShortDate} from '../../domain/calendarDate';
import {findShootingDay} from '../../domain/shootingDay';
import useAppStateChange from '../../hooks/useAppStateChange';
import {selectDaysByProjectId} from '../../stores/slices/days/selectors';
import styles from './Report.style';

function selectIsLatestDayOver(state, day) {
  return (
    selectDaysByProjectId(state, day.projectId).at(-1) === day &&
    !findShootingDay([day], state.takes, Date.now())
  );
}

/** Offers a new day when the project's latest day is over, so that today's takes are not logged on it. */
export default function PastDayBanner({day, onAddDay}) {
  // The state change renders again, which reads the clock after a night in the background.
  const [, setAppState] = useState('active');
  useAppStateChange(setAppState);
  const isOver = useSelector(state => selectIsLatestDayOver(state, day));

  return (
    isOver && (
      <Banner
        tone="info"
        icon="calendar-clock"
        message={`Day ${day.dayNumber} was on ${formatShortDate(day.date)}.`}
        action={{label: 'Add today', onPress: onAddDay}}
        style={styles.banner}
      />
    )
  );
}
