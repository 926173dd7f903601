import {View} from 'react-native';
import {NO_TIMECODE} from '../../../../domain/timecode';
import {removeWavExtension} from '../../../../domain/wavFileName';
import Badge from '../../../common/Badge';
import Icon from '../../../common/Icon';
import Text from '../../../common/Text';
import columns from '../takeColumns';
import styles from './style';

/** Timecode, file name and note: three columns in a wide table, else two lines. */
export default function TakeDetails({take, badges, isWide}) {
  const timecode = (
    <Text
      variant="monoSmall"
      color={take.startTc ? 'text' : 'textSecondary'}
      numberOfLines={1}
      style={isWide ? columns.timecode : styles.narrowTimecode}>
      {take.startTc || NO_TIMECODE}
    </Text>
  );
  const fileName = (
    <Text
      variant="monoSmall"
      color="textSecondary"
      numberOfLines={1}
      ellipsizeMode="head"
      style={isWide ? columns.file : styles.narrowFile}>
      {isWide ? take.fileName : removeWavExtension(take.fileName)}
    </Text>
  );
  const note = (
    <View style={[styles.line, isWide && columns.note]}>
      {take.memos.length > 0 && (
        <Icon name="microphone" size={15} color="accent" />
      )}
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
      <Text
        variant={isWide ? 'small' : 'caption'}
        color={take.circled ? 'textAccent' : 'textSecondary'}
        numberOfLines={1}
        style={styles.note}>
        {take.note.replaceAll('\n', ' ')}
      </Text>
    </View>
  );

  return isWide ? (
    <View aria-hidden style={[styles.details, styles.wideDetails]}>
      {timecode}
      {fileName}
      {note}
    </View>
  ) : (
    <View aria-hidden style={styles.details}>
      <View style={styles.line}>
        {timecode}
        {fileName}
      </View>
      {note}
    </View>
  );
}
