import {View} from 'react-native';
import {formatShortDate, toCalendarDate} from '../../../../domain/calendarDate';
import {hasValidLink} from '../../../../domain/delivery/shareLink';
import Button from '../../../common/Button';
import Icon from '../../../common/Icon';
import Text from '../../../common/Text';
import styles from './style';

export default function UploadedCard({report, onShareLink}) {
  const hasLink = hasValidLink(report, Date.now());
  return (
    <View style={[styles.card, styles.uploadedCard]}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <View style={styles.row}>
            <Icon name="cloud-check-outline" size={18} color="successText" />
            <Text role="alert" variant="smallStrong" color="successText">
              Uploaded
            </Text>
          </View>
          <Text variant="caption" color="textSecondary">
            {hasLink
              ? `Link works until ${formatShortDate(toCalendarDate(report.shareUrlExpiresAt))}`
              : 'The link has expired. Upload again for a new one.'}
          </Text>
        </View>
        {hasLink && (
          <Button
            label="Share link"
            icon="link-variant"
            variant="accent"
            isCompact
            onPress={onShareLink}
          />
        )}
      </View>
      <Text
        selectable
        variant="monoSmall"
        color="textSecondary"
        numberOfLines={3}>
        {report.uploadedPath}
      </Text>
    </View>
  );
}
