import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {formatDayLabel} from '../../../../domain/calendarDate';
import useDisclosure from '../../../../hooks/useDisclosure';
import ROUTES from '../../../../navigator/config/routeNames';
import {selectCurrentDay} from '../../../../stores/slices/days/selectors';
import Button from '../../../common/Button';
import Columns from '../../../common/Columns';
import Icon from '../../../common/Icon';
import Sheet from '../../../common/Sheet';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import DayFormSheet from '../DayFormSheet';
import DayList from '../DayList';
import styles from './style';

export default function DayPicker({projectId}) {
  const navigation = useNavigation();
  const currentDay = useSelector(selectCurrentDay);
  const pickerSheet = useDisclosure();
  const formSheet = useDisclosure();
  const label = currentDay ? formatDayLabel(currentDay) : 'No day yet';

  function openDaysScreen() {
    pickerSheet.close();
    navigation.navigate(ROUTES.Days);
  }

  function openForm() {
    pickerSheet.close();
    formSheet.open();
  }

  return (
    <>
      <Touchable
        label={`Shooting day: ${label}`}
        onPress={currentDay ? pickerSheet.open : openForm}
        style={styles.button}>
        <Text variant="smallStrong" maxFontSizeMultiplier={1.15}>
          {label}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <Sheet
        isVisible={pickerSheet.isVisible}
        title="Shooting day"
        footer={
          <Columns>
            <Button
              label="Edit days"
              icon="calendar-edit"
              onPress={openDaysScreen}
            />
            <Button
              label="Add day"
              icon="plus"
              variant="primary"
              onPress={openForm}
            />
          </Columns>
        }
        onClose={pickerSheet.close}>
        <DayList projectId={projectId} onDaySelected={pickerSheet.close} />
      </Sheet>
      <DayFormSheet
        isVisible={formSheet.isVisible}
        projectId={projectId}
        onClose={formSheet.close}
      />
    </>
  );
}
