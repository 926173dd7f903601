import DateTimePicker from '@react-native-community/datetimepicker';
import {Platform, StyleSheet} from 'react-native';
import {colors} from '../../constants/theme';
import {parseCalendarDate, toCalendarDate} from '../../domain/calendarDate';

const styles = StyleSheet.create({calendar: {alignSelf: 'center'}});

/** Picks a calendar date while mounted: an inline calendar on iOS, a dialog on Android. */
export default function DatePicker({value, onChange, onClose}) {
  const isDialog = Platform.OS === 'android';

  function handleValueChange(_event, date) {
    // Android opens its dialog again if it is still mounted when `value` changes.
    if (isDialog) {
      onClose();
    }
    onChange(toCalendarDate(date));
  }

  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? 'default' : 'inline'}
      value={parseCalendarDate(value)}
      accentColor={colors.accent}
      themeVariant="dark"
      style={styles.calendar}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
