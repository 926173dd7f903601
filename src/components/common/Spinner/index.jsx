import {ActivityIndicator} from 'react-native';
import {colors} from '../../../constants/theme';

export default function Spinner({
  label = 'Loading',
  color = 'accent',
  size = 'small',
}) {
  return (
    <ActivityIndicator aria-label={label} color={colors[color]} size={size} />
  );
}
