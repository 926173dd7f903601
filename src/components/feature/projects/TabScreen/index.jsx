import {View} from 'react-native';
import useLayout from '../../../../hooks/useLayout';
import Screen from '../../../common/Screen';
import RecorderNotices from '../../recorder/RecorderNotices';
import RecordingBar from '../../recorder/RecordingBar';
import ProjectHeader from '../ProjectHeader';
import styles from './style';

/** The frame of every tab: the project header with the day picker, and an optional panel beside it. */
export default function TabScreen({sidePanel, isFullScreen = false, children}) {
  const {hasTabRail} = useLayout();
  const edges = ['top', 'right', hasTabRail ? 'bottom' : 'left'];
  return (
    <Screen edges={isFullScreen ? undefined : edges} hasGlow={!isFullScreen}>
      <View style={styles.columns}>
        <View style={styles.main}>
          {!isFullScreen && <ProjectHeader />}
          <RecorderNotices />
          {children}
          <RecordingBar />
        </View>
        {sidePanel && <View style={styles.sidePanel}>{sidePanel}</View>}
      </View>
    </Screen>
  );
}
