import {memo} from 'react';
import {Pressable, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {formatTakeLabel} from '../../../../domain/formats';
import {
  hasInvalidTimecode,
  isEndBeforeStart,
} from '../../../../domain/timecode';
import {selectDayById} from '../../../../stores/slices/days/selectors';
import {updateTake} from '../../../../stores/slices/takes';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import columns from '../takeColumns';
import styles from './style';
import TakeDetails from './TakeDetails';

const MAX_LARGE_TEXT_LENGTH = 3;

function listBadges({take, frameRate, isDuplicate, dayNumber}) {
  return [
    dayNumber !== undefined && {label: `Day ${dayNumber}`, tone: 'accent'},
    isDuplicate && {label: 'Duplicate', tone: 'error'},
    (hasInvalidTimecode(take, frameRate) ||
      isEndBeforeStart(take, frameRate)) && {label: 'Check TC', tone: 'error'},
    take.falseStart && {label: 'False start'},
    take.wild && {label: 'Wild', tone: 'info'},
  ].filter(Boolean);
}

function LabelCell({text, color, style}) {
  const isLong = text.length > MAX_LARGE_TEXT_LENGTH;
  return (
    <View aria-hidden style={[styles.cell, style]}>
      <Text
        variant={isLong ? 'captionStrong' : 'bodyBold'}
        color={color}
        maxFontSizeMultiplier={1.15}
        numberOfLines={2}>
        {text}
      </Text>
    </View>
  );
}

function TakeRow({
  take,
  frameRate,
  height,
  isWide,
  isDuplicate,
  isSelected,
  showsDay,
  onOpen,
}) {
  const dispatch = useDispatch();
  const dayNumber = useSelector(state =>
    showsDay ? selectDayById(state, take.dayId)?.dayNumber : undefined,
  );
  const label = formatTakeLabel(take);
  const badges = listBadges({take, frameRate, isDuplicate, dayNumber});
  const description = [
    `Take ${label}`,
    ...badges.map(badge => badge.label),
    take.startTc,
    take.fileName,
    take.memos.length > 0 && 'has a memo',
    take.note,
  ];

  function toggleCircled() {
    dispatch(
      updateTake({
        dayId: take.dayId,
        takeId: take.id,
        changes: {circled: !take.circled},
      }),
    );
  }

  return (
    <View style={[styles.row, {height}, take.circled && styles.circledRow]}>
      {/* A sibling of the circle button, because screen readers skip nested controls. */}
      <Pressable
        android_disableSound
        role="button"
        aria-label={description.filter(Boolean).join(', ')}
        onPress={() => onOpen(take)}
        style={({pressed}) => [
          styles.openButton,
          isSelected && styles.selected,
          pressed && styles.pressed,
        ]}
      />
      <LabelCell text={take.scene} style={columns.scene} />
      <LabelCell text={take.slate} style={columns.slate} />
      <Touchable
        role="checkbox"
        label={`Circle take ${label}`}
        aria-checked={take.circled}
        onPress={toggleCircled}
        style={[columns.take, styles.circleButton]}>
        <LabelCell
          text={String(take.take)}
          color={take.circled ? 'textAccent' : 'text'}
          style={[styles.takeNumber, take.circled && styles.circledNumber]}
        />
      </Touchable>
      <TakeDetails take={take} badges={badges} isWide={isWide} />
    </View>
  );
}

export default memo(TakeRow);
