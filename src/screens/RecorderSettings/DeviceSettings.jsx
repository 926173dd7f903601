import Card from '../../components/common/Card';
import ChipGroup from '../../components/common/ChipGroup';
import StatusLine from '../../components/common/StatusLine';
import {
  FRAME_RATE_OPTIONS,
  SAMPLE_RATE_OPTIONS,
} from '../../components/feature/projects/projectOptions';
import RateMismatchBanner from '../../components/feature/recorder/RateMismatchBanner';
import {
  LCD_BACKLIGHT_LEVELS,
  LED_BRIGHTNESS_LEVELS,
} from '../../constants/recorder';
import useRecorderCommand from '../../hooks/useRecorderCommand';
import styles from './RecorderSettings.style';

const LCD_BACKLIGHT_LABELS = {off: 'Off', low: 'Low', high: 'High'};

// A key is a field of the recorder's state, and the type of its command.
const SETTINGS = {
  sampleRate: {label: 'Sample rate', options: SAMPLE_RATE_OPTIONS},
  frameRate: {label: 'Frame rate', options: FRAME_RATE_OPTIONS},
  ledBrightness: {
    label: 'LED brightness',
    options: LED_BRIGHTNESS_LEVELS.map(value => ({
      value,
      label: String(value),
    })),
  },
  lcdBacklight: {
    label: 'LCD backlight',
    options: LCD_BACKLIGHT_LEVELS.map(value => ({
      value,
      label: LCD_BACKLIGHT_LABELS[value],
    })),
  },
};

/** Each selection is the reported value, so it changes only when the recorder has applied a command. */
export default function DeviceSettings({recorder, isRecording}) {
  const sendCommand = useRecorderCommand();
  const getSettingProps = type => ({
    ...SETTINGS[type],
    value: recorder[type],
    onChange: value => sendCommand({type, value}),
  });

  return (
    <>
      <Card isPadded style={styles.card}>
        <ChipGroup
          {...getSettingProps('sampleRate')}
          isDisabled={isRecording}
        />
        <ChipGroup {...getSettingProps('frameRate')} isDisabled={isRecording} />
        {isRecording && (
          <StatusLine
            label="Locked while recording"
            dotColor="recordLine"
            variant="small"
          />
        )}
      </Card>
      <RateMismatchBanner recorder={recorder} />
      <Card isPadded style={styles.card}>
        <ChipGroup {...getSettingProps('ledBrightness')} />
        <ChipGroup {...getSettingProps('lcdBacklight')} />
      </Card>
    </>
  );
}
