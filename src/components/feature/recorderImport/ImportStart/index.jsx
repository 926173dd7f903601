import useLayout from '../../../../hooks/useLayout';
import Banner from '../../../common/Banner';
import BottomActions from '../../../common/BottomActions';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import EmptyState from '../../../common/EmptyState';
import ListRow from '../../../common/ListRow';
import styles from './style';

export default function ImportStart({day, errorMessage, onPickFiles}) {
  const {isShort} = useLayout();
  return (
    <>
      <EmptyState
        icon="sd"
        title={`Fill in Day ${day.dayNumber} from the card`}
        message="Get scene, take, timecode and track names from the recorder. You check each change first.">
        {!isShort && (
          <Card style={styles.sources}>
            <ListRow
              icon="waveform"
              title="WAV files"
              subtitle="From a card or drive. No audio is copied."
            />
            <ListRow
              icon="file-delimited-outline"
              title="Sound report CSV"
              subtitle="From Wave Agent or Tailslate."
            />
          </Card>
        )}
      </EmptyState>
      <BottomActions>
        {Boolean(errorMessage) && (
          <Banner tone="error" message={errorMessage} />
        )}
        <Button
          variant="primary"
          icon="folder-open-outline"
          label="Choose files"
          onPress={onPickFiles}
        />
      </BottomActions>
    </>
  );
}
