import {useWindowDimensions, View} from 'react-native';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import ScrollContent from '../../components/common/ScrollContent';
import TabScreen from '../../components/feature/projects/TabScreen';
import ClockCard from '../../components/feature/timecode/ClockCard';
import DeviceList from '../../components/feature/timecode/DeviceList';
import ManualClockCard from '../../components/feature/timecode/ManualClockCard';
import MasterEmptyState from '../../components/feature/timecode/MasterEmptyState';
import MasterSheet from '../../components/feature/timecode/MasterSheet';
import TimecodeSheet from '../../components/feature/timecode/TimecodeSheet';
import useActiveProject from '../../hooks/useActiveProject';
import useDisclosure from '../../hooks/useDisclosure';
import useIsLocalNetworkDenied from '../../hooks/useIsLocalNetworkDenied';
import useLayout from '../../hooks/useLayout';
import useManualClock from '../../hooks/useManualClock';
import useMasterUnit from '../../hooks/useMasterUnit';
import useTimecodeChange from '../../hooks/useTimecodeChange';
import styles from './Timecode.style';
import TimecodeBanner from './TimecodeBanner';

const WINDOW_WIDTH_PER_COLUMN = 360;
const CLOCK_PANE_MIN_WINDOW_WIDTH = 760;

export default function TimecodeScreen() {
  const {frameRate} = useActiveProject().project;
  const masterUnit = useMasterUnit();
  const manualClock = useManualClock();
  const timecodeChange = useTimecodeChange(masterUnit, frameRate);
  const masterSheet = useDisclosure();
  const isNetworkDenied = useIsLocalNetworkDenied(
    masterSheet.isVisible || masterUnit.address !== null,
  );
  const {isShort} = useLayout();
  const {width} = useWindowDimensions();
  // A phone in landscape has the clock beside the devices instead of above them.
  const hasClockPane = isShort && width >= CLOCK_PANE_MIN_WINDOW_WIDTH;
  const columnCount = isShort
    ? 1
    : Math.max(1, Math.floor(width / WINDOW_WIDTH_PER_COLUMN));

  const clockPanel = (
    <>
      <TimecodeBanner
        masterUnit={masterUnit}
        manualClock={manualClock}
        frameRate={frameRate}
        isNetworkDenied={isNetworkDenied}
      />
      <ClockCard
        master={masterUnit.connectedMaster}
        manualClock={manualClock}
        isLarge={columnCount > 1}
        style={hasClockPane && styles.paneClockCard}
        onEdit={timecodeChange.openSheet}
        onSetFromClock={timecodeChange.setFromClock}
      />
      {manualClock && <ManualClockCard manualClock={manualClock} />}
    </>
  );
  const header = hasClockPane ? null : clockPanel;

  return (
    <TabScreen>
      <View style={styles.panes}>
        {hasClockPane && (
          <View style={styles.clockPane}>
            <ScrollContent contentStyle={styles.clockPaneContent}>
              {clockPanel}
            </ScrollContent>
          </View>
        )}
        <View style={styles.mainPane}>
          {masterUnit.master ? (
            <DeviceList
              masterUnit={masterUnit}
              frameRate={frameRate}
              columnCount={columnCount}
              header={header}
              onChangeMaster={masterSheet.open}
            />
          ) : (
            <ScrollContent contentStyle={styles.emptyContent}>
              {header}
              <MasterEmptyState
                masterUnit={masterUnit}
                onChooseMaster={masterSheet.open}
              />
            </ScrollContent>
          )}
        </View>
      </View>
      <MasterSheet
        isVisible={masterSheet.isVisible}
        currentAddress={masterUnit.address}
        isNetworkDenied={isNetworkDenied}
        onConnect={masterUnit.connect}
        onForget={masterUnit.disconnect}
        onClose={masterSheet.close}
      />
      <TimecodeSheet {...timecodeChange.sheetProps} />
      <ConfirmDialog
        title="Change timecode while rolling?"
        message="The recorder is rolling. A jump in timecode now can put this take out of sync with the picture."
        confirmLabel="Change"
        isDestructive
        {...timecodeChange.dialogProps}
      />
    </TabScreen>
  );
}
