import {memo} from 'react';
import {View} from 'react-native';
import Text from '../../../common/Text';
import columns from '../takeColumns';
import styles from './style';

const LABEL_HEADS = [
  ['Scene', columns.scene],
  ['Slate', columns.slate],
  ['Take', columns.take],
];
const WIDE_HEADS = [
  ...LABEL_HEADS,
  ['Start TC', columns.timecode],
  ['File', columns.file],
  ['Note', columns.note],
];
const NARROW_HEADS = [
  ...LABEL_HEADS,
  ['Start TC · Note', columns.note],
  ['File'],
];

function TableHead({isWide}) {
  return (
    <View style={styles.head}>
      {(isWide ? WIDE_HEADS : NARROW_HEADS).map(([label, style]) => (
        <Text
          key={label}
          variant="overline"
          color="textSecondary"
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.headLabel, style]}>
          {label}
        </Text>
      ))}
    </View>
  );
}

export default memo(TableHead);
