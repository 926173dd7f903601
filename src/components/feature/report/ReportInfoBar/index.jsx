import {format} from 'date-fns/format';
import {isToday} from 'date-fns/isToday';
import {View} from 'react-native';
import Badge from '../../../common/Badge';
import Text from '../../../common/Text';
import styles from './style';

/** `position` is `{page, pageCount}`, or null until the file has loaded. */
export default function ReportInfoBar({report, position}) {
  const {generatedAt, isOutdated} = report;
  return (
    <View style={styles.bar}>
      {isOutdated ? (
        <Badge label="Outdated" tone="accent" />
      ) : (
        <Badge label="Up to date" tone="success" />
      )}
      <Text variant="caption" color="textSecondary" style={styles.time}>
        {`Generated ${format(generatedAt, isToday(generatedAt) ? 'HH:mm' : 'd MMM, HH:mm')}`}
      </Text>
      {position && (
        <Text variant="caption" color="textSecondary">
          {`Page ${position.page} of ${position.pageCount}`}
        </Text>
      )}
    </View>
  );
}
