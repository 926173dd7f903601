import {View} from 'react-native';
import {MAX_NAME_LENGTH} from '../../../../constants/limits';
import {
  getCastPrimaryName,
  getCastSecondaryName,
} from '../../../../domain/cast';
import FieldMessage from '../../../common/FieldMessage';
import Icon from '../../../common/Icon';
import IconButton from '../../../common/IconButton';
import Text from '../../../common/Text';
import TextInput from '../../../common/TextInput';
import Touchable from '../../../common/Touchable';
import ArmButton from '../ArmButton';
import TrackNumber from '../TrackNumber';
import styles from './style';

function CastLabel({castMember}) {
  if (!castMember) {
    return (
      <View style={styles.castLabel}>
        <Icon name="account-plus-outline" size={18} color="textSecondary" />
        <Text variant="small" color="textSecondary">
          Cast
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.castLabel, styles.assignedCastLabel]}>
      <View style={[styles.castDot, {backgroundColor: castMember.color}]} />
      <Text variant="captionStrong" numberOfLines={1} style={styles.castNames}>
        {getCastPrimaryName(castMember)}{' '}
        <Text variant="caption" color="textSecondary">
          {getCastSecondaryName(castMember)}
        </Text>
      </Text>
    </View>
  );
}

/** With `onRemove`, a remove button takes the position of the arm button. */
export default function TrackRow({
  track,
  castMember,
  onChange,
  onNameFocus,
  onNameSubmit,
  onOpenCast,
  onRemove,
}) {
  const {index, name, armed} = track;
  return (
    <>
      <View style={styles.row}>
        <TrackNumber index={index} />
        <TextInput
          label={`Track ${index} name`}
          variant="smallStrong"
          placeholder="Track name"
          value={name}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          selectTextOnFocus
          onChangeText={text => onChange({name: text})}
          onFocus={onNameFocus}
          onSubmitEditing={onNameSubmit}
          style={[styles.name, !armed && styles.disarmedName]}
        />
        <Touchable
          label={`Track ${index} cast: ${castMember ? getCastPrimaryName(castMember) : 'nobody'}`}
          onPress={onOpenCast}
          style={styles.castButton}>
          <CastLabel castMember={castMember} />
        </Touchable>
        {onRemove ? (
          <IconButton
            icon="minus-circle"
            color="error"
            label={`Remove track ${index}`}
            onPress={onRemove}
          />
        ) : (
          <ArmButton
            trackIndex={index}
            isArmed={armed}
            onPress={() => onChange({armed: !armed})}
          />
        )}
      </View>
      <FieldMessage
        value={name}
        maxLength={MAX_NAME_LENGTH}
        style={styles.message}
      />
    </>
  );
}
