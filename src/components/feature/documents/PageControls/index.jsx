import {View} from 'react-native';
import {formatPagePosition} from '../../../../domain/documents';
import IconButton from '../../../common/IconButton';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import styles from './style';

/** "Page n of m" between the previous and next buttons. Pressing the text calls `onChoosePage`. */
export default function PageControls({
  page,
  pageCount,
  onGoToPage,
  onChoosePage,
}) {
  const label = `Page ${formatPagePosition(page, pageCount)}`;
  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-up"
        label="Previous page"
        isDisabled={page <= 1}
        style={styles.stepButton}
        onPress={() => onGoToPage(page - 1)}
      />
      <Touchable
        label={`${label}, go to page`}
        style={styles.position}
        onPress={onChoosePage}>
        <Text variant="smallStrong" color="textAccent" numberOfLines={1}>
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-down"
        label="Next page"
        isDisabled={page >= pageCount}
        style={styles.stepButton}
        onPress={() => onGoToPage(page + 1)}
      />
    </View>
  );
}
