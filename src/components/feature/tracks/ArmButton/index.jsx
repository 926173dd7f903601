import Icon from '../../../common/Icon';
import iconButtonStyles from '../../../common/IconButton/style';
import Touchable from '../../../common/Touchable';

export default function ArmButton({trackIndex, isArmed, isDisabled, onPress}) {
  return (
    <Touchable
      role="switch"
      label={`Arm track ${trackIndex}`}
      aria-checked={isArmed}
      isDisabled={isDisabled}
      onPress={onPress}
      style={iconButtonStyles.button}>
      <Icon
        name={isArmed ? 'radiobox-marked' : 'radiobox-blank'}
        size={26}
        color={isArmed ? 'recordLine' : 'iconInactive'}
      />
    </Touchable>
  );
}
