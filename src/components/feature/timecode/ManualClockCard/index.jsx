import {format} from 'date-fns/format';
import {getManualClockExpiryMs} from '../../../../domain/manualClock';
import useSettings from '../../../../hooks/useSettings';
import useUndo from '../../../../hooks/useUndo';
import {updateSettings} from '../../../../stores/slices/settings';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import ListRow from '../../../common/ListRow';
import SwitchRow from '../../../common/SwitchRow';
import styles from './style';

/** The expiry and options of the clock set by hand. */
export default function ManualClockCard({manualClock}) {
  const {settings, saveSettings} = useSettings();
  const dispatchWithUndo = useUndo();
  const expiryText = format(getManualClockExpiryMs(manualClock), 'EEE HH:mm');

  function clearClock() {
    dispatchWithUndo({
      action: updateSettings({manualClock: null}),
      undoAction: updateSettings({manualClock}),
      message: 'Hand-set clock cleared',
    });
  }

  return (
    <Card>
      <ListRow
        title="Hand-set clock"
        subtitle={`Set at ${format(manualClock.timestampMs, 'HH:mm')} · expires ${expiryText}`}
        action={
          <Button
            label="Clear"
            accessibilityLabel="Clear hand-set clock"
            variant="link"
            style={styles.clearButton}
            onPress={clearClock}
          />
        }
      />
      <SwitchRow
        title="Use for new takes"
        subtitle="When no device gives timecode."
        value={settings.isManualClockUsedForTakes}
        onValueChange={isManualClockUsedForTakes =>
          saveSettings({isManualClockUsedForTakes})
        }
      />
    </Card>
  );
}
