import {useController} from 'react-hook-form';
import ChipGroup from '../ChipGroup';

export default function FormChipGroup({name, ...groupProps}) {
  const {field} = useController({name});
  return (
    <ChipGroup value={field.value} onChange={field.onChange} {...groupProps} />
  );
}
