import {useEffect} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import Screen from '../../components/common/Screen';
import RecorderNotices from '../../components/feature/recorder/RecorderNotices';
import TakeEditor from '../../components/feature/takes/TakeEditor';
import {omitNote, selectTakeById} from '../../stores/slices/takes/selectors';

export default function TakeEditorScreen({navigation, route}) {
  const {dayId, takeId, isSceneFocused} = route.params;
  const take = useSelector(
    state => omitNote(selectTakeById(state, dayId, takeId)),
    shallowEqual,
  );
  const isDeleted = !take;

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return (
    <Screen>
      {take && (
        <TakeEditor
          take={take}
          isSceneFocused={isSceneFocused}
          onOpenTake={({id}) =>
            navigation.setParams({takeId: id, isSceneFocused: false})
          }
          onBack={navigation.goBack}
        />
      )}
      <RecorderNotices />
    </Screen>
  );
}
