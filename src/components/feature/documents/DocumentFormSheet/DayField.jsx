import {useController} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {formatDayLabel} from '../../../../domain/calendarDate';
import {WHOLE_PROJECT_LABEL} from '../../../../domain/documents';
import useDisclosure from '../../../../hooks/useDisclosure';
import Card from '../../../common/Card';
import Icon from '../../../common/Icon';
import ListRow from '../../../common/ListRow';
import Section from '../../../common/Section';

function listOptions(days) {
  return [
    {dayId: null, title: WHOLE_PROJECT_LABEL, subtitle: 'Listed on every day'},
    ...days.toReversed().map(day => ({
      dayId: day.id,
      title: formatDayLabel(day),
      subtitle: day.isCurrent ? 'Current day' : undefined,
    })),
  ];
}

/** A form field that holds a day's id, or null for the whole project. It expands into its options. */
export default function DayField({name, days}) {
  const {field} = useController({name});
  const optionList = useDisclosure();
  const options = listOptions(days);
  const selectedOption =
    options.find(({dayId}) => dayId === field.value) ?? options[0];

  function openOptions() {
    Keyboard.dismiss();
    optionList.open();
  }

  function selectDay(dayId) {
    field.onChange(dayId);
    optionList.close();
  }

  return (
    <Section title="Day">
      <Card>
        {optionList.isVisible ? (
          options.map(({dayId, title, subtitle}) => (
            <ListRow
              key={title}
              title={title}
              subtitle={subtitle}
              isSelected={dayId === field.value}
              onPress={() => selectDay(dayId)}
            />
          ))
        ) : (
          <ListRow
            icon="calendar"
            title={selectedOption.title}
            subtitle={selectedOption.subtitle}
            accessibilityLabel={`Day, ${selectedOption.title}`}
            trailing={<Icon name="chevron-down" color="textSecondary" />}
            onPress={openOptions}
          />
        )}
      </Card>
    </Section>
  );
}
