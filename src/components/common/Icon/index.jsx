import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {colors} from '../../../constants/theme';

/** Decorative: the control around it carries the accessibility label. */
export default function Icon({name, size = 22, color = 'text', style}) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
