import {StyleSheet} from 'react-native';
import {colors} from '../../../../constants/theme';

const PEAK_THICKNESS = 3;
const MARK_WIDTH = 28;
const MARK_HEIGHT = 18;

const meter = {flex: 1, borderRadius: 3, overflow: 'hidden'};
const peak = {position: 'absolute', backgroundColor: colors.text};
const mark = {position: 'absolute', width: MARK_WIDTH, fontSize: 10};

export default StyleSheet.create({
  horizontal: {...meter, height: 12, flexDirection: 'row'},
  vertical: {
    ...meter,
    width: '45%',
    maxWidth: 48,
    flexDirection: 'column-reverse',
  },
  normal: {backgroundColor: colors.success},
  high: {backgroundColor: colors.meterHigh},
  warning: {backgroundColor: colors.recordLine},
  // Overlaps the edges, so that pixel rounding leaves no line of the zones' colours.
  mask: {
    position: 'absolute',
    top: -1,
    right: -1,
    bottom: -1,
    left: -1,
    backgroundColor: colors.surfaceSecondary,
  },
  horizontalPeak: {
    ...peak,
    width: PEAK_THICKNESS,
    height: '100%',
    marginLeft: -PEAK_THICKNESS,
  },
  verticalPeak: {
    ...peak,
    width: '100%',
    height: PEAK_THICKNESS,
    marginBottom: -PEAK_THICKNESS,
  },
  scale: {flex: 1, minWidth: MARK_WIDTH, minHeight: MARK_HEIGHT},
  horizontalMark: {...mark, marginLeft: -MARK_WIDTH / 2, textAlign: 'center'},
  verticalMark: {...mark, marginBottom: -MARK_HEIGHT / 2, textAlign: 'right'},
});
