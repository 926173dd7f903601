import {useDispatch, useSelector} from 'react-redux';
import {MAX_NOTE_LENGTH} from '../../../../constants/limits';
import {toCalendarDate} from '../../../../domain/calendarDate';
import {createDayRecord} from '../../../../domain/records';
import {getDayNumberError} from '../../../../domain/validation';
import {addDay} from '../../../../stores/actions';
import {updateDay} from '../../../../stores/slices/days';
import {selectDaysByProjectId} from '../../../../stores/slices/days/selectors';
import Columns from '../../../common/Columns';
import FormDateField from '../../../common/Form/FormDateField';
import FormSheet from '../../../common/Form/FormSheet';
import FormTextField from '../../../common/Form/FormTextField';

/** Edits `day`, or adds a day when there is none. */
export default function DayFormSheet({isVisible, projectId, day, onClose}) {
  const dispatch = useDispatch();
  const days = useSelector(state => selectDaysByProjectId(state, projectId));
  const otherDays = days.filter(({id}) => id !== day?.id);
  const {
    dayNumber = (days.at(-1)?.dayNumber ?? 0) + 1,
    date = toCalendarDate(Date.now()),
    roll = '',
    location = '',
    note = '',
  } = day ?? {};

  function saveDay(values) {
    const fields = {...values, dayNumber: Number(values.dayNumber)};
    dispatch(
      day
        ? updateDay({dayId: day.id, changes: fields})
        : addDay(createDayRecord({projectId, ...fields})),
    );
  }

  return (
    <FormSheet
      isVisible={isVisible}
      title={day ? `Edit Day ${day.dayNumber}` : 'New shooting day'}
      submitLabel={day ? 'Save' : 'Add day'}
      defaultValues={{dayNumber: String(dayNumber), date, roll, location, note}}
      onSubmit={saveDay}
      onClose={onClose}>
      <Columns>
        <FormTextField
          name="dayNumber"
          nextName="roll"
          label="Day number"
          inputMode="numeric"
          selectTextOnFocus
          getError={text => getDayNumberError(text, otherDays)}
        />
        <FormTextField
          name="roll"
          nextName="location"
          label="Sound roll"
          placeholder="Optional"
          autoCapitalize="characters"
        />
      </Columns>
      <FormDateField name="date" label="Date" />
      <FormTextField
        name="location"
        nextName="note"
        label="Location"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FormTextField
        name="note"
        label="Day note"
        placeholder="Printed at the top of the report"
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </FormSheet>
  );
}
