import {View} from 'react-native';
import {formatShortDate} from '../../../../domain/calendarDate';
import {formatTakeLabel} from '../../../../domain/formats';
import {
  isDifferenceAccepted,
  isItemSelected,
  setItemsSelected,
} from '../../../../domain/takeImport/choices';
import {IMPORT_STATUS} from '../../../../domain/takeImport/review';
import {removeWavExtension} from '../../../../domain/wavFileName';
import Badge from '../../../common/Badge';
import Icon from '../../../common/Icon';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import DetailLine from './DetailLine';
import {describeLine, listDetailLines} from './detailLines';
import styles from './style';

function listBadges(item, choices) {
  const {recorded, logged, differences} = item;
  const isAllKept =
    differences.length > 0 &&
    !differences.some(difference =>
      isDifferenceAccepted(choices, item, difference),
    );
  const {isOtherDay, dayNumber, date, circled, falseStart, wild} = recorded;
  return [
    isOtherDay && dayNumber !== null && {label: `Day ${dayNumber}`},
    isOtherDay && date !== null && {label: formatShortDate(date)},
    isAllKept && {label: 'No change'},
    !logged && circled && {label: 'Circled', tone: 'accent'},
    !logged && falseStart && {label: 'False start'},
    !logged && wild && {label: 'Wild', tone: 'info'},
  ].filter(Boolean);
}

/** `12AT01`, or `12AT01_1 +4` for a take of five files. */
function formatFileNames({fileName, fileNames}) {
  const suffix = fileNames.length > 1 ? ` +${fileNames.length - 1}` : '';
  return removeWavExtension(fileName) + suffix;
}

function RowHeading({icon, iconColor, label, badges, fileNames}) {
  return (
    <View style={styles.heading}>
      <View style={styles.checkbox}>
        <Icon name={icon} size={24} color={iconColor} />
      </View>
      <View style={styles.titles}>
        <Text variant="bodyBold" style={styles.label}>
          {label}
        </Text>
        {badges.map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
      <Text
        variant="monoSmall"
        color="textSecondary"
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.fileName}>
        {fileNames}
      </Text>
    </View>
  );
}

/** One recorded take. The row is a checkbox; with a conflict, its details are a separate button. */
export default function ReviewRow({
  item,
  choices,
  onChoicesChange,
  onOpenConflicts,
}) {
  const label = formatTakeLabel(item.logged ?? item.recorded);
  const badges = listBadges(item, choices);
  const headingProps = {
    label,
    badges,
    fileNames: formatFileNames(item.recorded),
  };
  if (item.status === IMPORT_STATUS.unchanged) {
    return <RowHeading icon="check" iconColor="success" {...headingProps} />;
  }

  const isSelected = isItemSelected(choices, item);
  const hasConflict = item.status === IMPORT_STATUS.conflicting;
  const lines = listDetailLines(item, choices);
  const description = [
    `Import take ${label}`,
    ...badges.map(badge => badge.label),
    ...lines.map(describeLine),
  ];
  const details = (
    <View style={styles.details}>
      {lines.map(line => (
        <DetailLine key={line.label} {...line} />
      ))}
    </View>
  );

  return (
    <View style={!isSelected && styles.unselected}>
      <Touchable
        role="checkbox"
        label={description.join(', ')}
        aria-checked={isSelected}
        onPress={() =>
          onChoicesChange(setItemsSelected(choices, [item], !isSelected))
        }>
        <RowHeading
          icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          iconColor={isSelected ? 'accent' : 'textSecondary'}
          {...headingProps}
        />
        {!hasConflict && details}
      </Touchable>
      {hasConflict && (
        <Touchable
          label={`Choose what to keep in take ${label}`}
          onPress={onOpenConflicts}>
          {details}
          <View style={styles.link}>
            <Text variant="captionStrong" color="textAccent">
              Choose what to keep
            </Text>
            <Icon name="chevron-right" size={16} color="textAccent" />
          </View>
        </Touchable>
      )}
    </View>
  );
}
