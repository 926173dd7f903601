import {useState} from 'react';
import {useSelector} from 'react-redux';
import {formatTakeLabel} from '../../../../domain/formats';
import {selectNewestTake} from '../../../../stores/slices/takes/selectors';
import Banner from '../../../common/Banner';
import styles from './style';

/** Tells of a take that the recorder logged after this component was mounted. */
export default function NewerTakeBanner({dayId, onOpenTake}) {
  const newestTake = useSelector(state => selectNewestTake(state, dayId));
  const [initialNewestId] = useState(newestTake.id);
  if (!newestTake.recordingId || newestTake.id === initialNewestId) {
    return null;
  }
  return (
    <Banner
      tone="info"
      message={`The recorder has logged ${formatTakeLabel(newestTake)}. Edits here don’t carry over to it.`}
      action={{label: 'Open', onPress: () => onOpenTake(newestTake)}}
      style={styles.banner}
    />
  );
}
