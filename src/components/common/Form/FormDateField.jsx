import {useController} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {formatLongDate} from '../../../domain/calendarDate';
import useDisclosure from '../../../hooks/useDisclosure';
import useServices from '../../../hooks/useServices';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';

/** Holds a calendar date, `YYYY-MM-DD`, and opens the system's date picker. */
export default function FormDateField({name, label}) {
  const {DatePicker} = useServices();
  const {field} = useController({name});
  const picker = useDisclosure();

  function openPicker() {
    Keyboard.dismiss();
    picker.open();
  }

  return (
    <>
      <Card>
        <ListRow
          icon="calendar"
          title={formatLongDate(field.value)}
          accessibilityLabel={`${label}, ${formatLongDate(field.value)}`}
          trailing={
            <Icon
              name={picker.isVisible ? 'chevron-up' : 'chevron-down'}
              color="textSecondary"
            />
          }
          onPress={picker.isVisible ? picker.close : openPicker}
        />
      </Card>
      {picker.isVisible && (
        <DatePicker
          value={field.value}
          onChange={field.onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}
