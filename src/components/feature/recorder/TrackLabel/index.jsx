import {View} from 'react-native';
import Text from '../../../common/Text';

export default function TrackLabel({
  track,
  nameVariant = 'smallStrong',
  nameLineCount = 1,
  isCentered,
  style,
}) {
  return (
    <View style={style}>
      <Text
        variant={nameVariant}
        color={track.isArmed ? 'text' : 'textSecondary'}
        isCentered={isCentered}
        numberOfLines={nameLineCount}>
        {track.name}
      </Text>
      {Boolean(track.castName) && (
        <Text
          variant="caption"
          color="textSecondary"
          isCentered={isCentered}
          numberOfLines={1}>
          {track.castName}
        </Text>
      )}
    </View>
  );
}
