import {TextInput} from 'react-native';

/** A test picks a date by changing this input's text to `YYYY-MM-DD`. */
export default function FakeDatePicker({value, onChange}) {
  return (
    <TextInput aria-label="Calendar" value={value} onChangeText={onChange} />
  );
}
