import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {
  formatCount,
  formatNumber,
  joinDetails,
} from '../../../../domain/formats';
import useLayout from '../../../../hooks/useLayout';
import ROUTES from '../../../../navigator/config/routeNames';
import Button from '../../../common/Button';
import IconButton from '../../../common/IconButton';
import Text from '../../../common/Text';
import ReportStatus from '../../report/ReportStatus';
import styles from './style';

export default function DaySummaryBar({
  dayId,
  takeCount,
  circledCount,
  onOpenSearch,
  onOpenImport,
}) {
  const navigation = useNavigation();
  const {isNarrow, hasTabRail} = useLayout();
  return (
    <View style={styles.bar}>
      <View style={styles.summary}>
        <Text variant={isNarrow ? 'captionStrong' : 'smallStrong'}>
          {joinDetails(
            formatCount(takeCount, 'take'),
            circledCount > 0 && `${formatNumber(circledCount)}\u00a0circled`,
          )}
        </Text>
        <ReportStatus dayId={dayId} />
      </View>
      <IconButton icon="magnify" label="Search takes" onPress={onOpenSearch} />
      <IconButton
        icon="tray-arrow-down"
        label="Import from recorder"
        onPress={onOpenImport}
      />
      <Button
        label="Generate PDF"
        icon={hasTabRail ? 'file-pdf-box' : undefined}
        variant="accent"
        isCompact
        onPress={() => navigation.navigate(ROUTES.ReportPreview, {dayId})}
      />
    </View>
  );
}
