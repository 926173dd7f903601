import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/common/EmptyState';
import DaySummaryBar from '../../components/feature/takes/DaySummaryBar';
import TakeLogButtons from '../../components/feature/takes/TakeLogButtons';
import TakeSearchBar from '../../components/feature/takes/TakeSearchBar';
import TakeTable from '../../components/feature/takes/TakeTable';
import useLayout from '../../hooks/useLayout';
import useTakeSearch from '../../hooks/useTakeSearch';
import ROUTES from '../../navigator/config/routeNames';
import {
  selectDaySummary,
  selectTakesByDayId,
} from '../../stores/slices/takes/selectors';
import styles from './Report.style';

// The only subscriber to the day's takes, so that a keystroke renders nothing else here.
function DayTable({dayId, ...tableProps}) {
  const takes = useSelector(state => selectTakesByDayId(state, dayId));
  return <TakeTable takes={takes} followsNewest {...tableProps} />;
}

/** The current day's table, with its summary or search bar and the logging buttons. */
export default function DayLog({day, frameRate, selectedTakeId, onOpenTake}) {
  const navigation = useNavigation();
  const {isShort, isSplitView} = useLayout();

  const {takeCount, circledCount, duplicateTakeIds} = useSelector(state =>
    selectDaySummary(state, day.id),
  );
  const {criteria, results, openSearch, closeSearch, updateCriteria} =
    useTakeSearch(day);
  const tableProps = {frameRate, duplicateTakeIds, selectedTakeId, onOpenTake};
  const isEmpty = takeCount === 0;
  const openImport = () =>
    navigation.navigate(ROUTES.RecorderImport, {dayId: day.id});

  const handleTakeLogged = useCallback(
    take => {
      if (isEmpty || isSplitView) {
        onOpenTake(take, {isSceneFocused: isEmpty});
      }
    },
    [isEmpty, isSplitView, onOpenTake],
  );

  if (results) {
    return (
      <View key="search" style={styles.log}>
        <TakeSearchBar
          criteria={criteria}
          resultCount={results.length}
          onChange={updateCriteria}
          onClose={closeSearch}
        />
        <TakeTable
          takes={results}
          showsDay={criteria.isWholeProject}
          emptyState={
            <EmptyState
              icon="magnify"
              title="No takes match"
              message={
                criteria.isWholeProject
                  ? 'Try fewer words, or turn off a filter.'
                  : 'Try fewer words, or search all days.'
              }
            />
          }
          {...tableProps}
        />
      </View>
    );
  }

  return (
    <View style={styles.log}>
      <DaySummaryBar
        dayId={day.id}
        takeCount={takeCount}
        circledCount={circledCount}
        onOpenSearch={openSearch}
        onOpenImport={openImport}
      />
      <View style={[styles.tableAndButtons, isShort && styles.sideBySide]}>
        <DayTable
          dayId={day.id}
          emptyState={
            <EmptyState
              icon="clipboard-text-outline"
              title="No takes yet"
              message="Tap New take when sound rolls. After the first, each take is one tap."
              secondaryAction={
                !isShort && {
                  label: 'Import from recorder',
                  icon: 'tray-arrow-down',
                  isCompact: true,
                  onPress: openImport,
                }
              }
            />
          }
          {...tableProps}
        />
        <TakeLogButtons
          day={day}
          onTakeLogged={handleTakeLogged}
          onOpenTake={onOpenTake}
        />
      </View>
    </View>
  );
}
