import {useState} from 'react';
import {useStore} from 'react-redux';
import {getCastPrimaryName} from '../../../../domain/cast';
import {formatTakeLabel, joinDetails} from '../../../../domain/formats';
import {listTrackDifferences} from '../../../../domain/tracks';
import useCast from '../../../../hooks/useCast';
import {selectTrackTemplate} from '../../../../stores/slices/trackTemplates/selectors';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import Columns from '../../../common/Columns';
import ListRow from '../../../common/ListRow';
import Sheet from '../../../common/Sheet';
import TrackNumber from '../../tracks/TrackNumber';

function DifferenceList({projectId, tracks}) {
  const store = useStore();
  const {castById} = useCast(projectId);
  // Read once, because keeping the tracks changes the template while the sheet closes.
  const [template] = useState(() =>
    selectTrackTemplate(store.getState(), projectId),
  );

  function describeTrack(track) {
    if (!track) {
      return 'No track';
    }
    const castMember = castById.get(track.castMemberId);
    return joinDetails(
      track.name || 'Unnamed',
      castMember && getCastPrimaryName(castMember),
      !track.armed && 'not armed',
    );
  }

  return (
    <Card>
      {listTrackDifferences(tracks, template).map(
        ({index, track, otherTrack}) => (
          <ListRow
            key={index}
            leading={<TrackNumber index={index} />}
            title={describeTrack(track)}
            subtitle={`Template: ${describeTrack(otherTrack)}`}
          />
        ),
      )}
    </Card>
  );
}

/** Asks whether the next takes keep the tracks that were edited on `take`. */
export default function TrackChangeSheet({
  isVisible,
  projectId,
  take,
  onKeep,
  onRevert,
  onClose,
}) {
  function closeAndRun(callback) {
    onClose();
    callback();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Keep these tracks?"
      subtitle={`You changed them on ${formatTakeLabel(take)}. Keep them for the next takes, or go back to the template.`}
      footer={
        <Columns>
          <Button
            label="Back to template"
            onPress={() => closeAndRun(onRevert)}
          />
          <Button
            label="Keep tracks"
            variant="primary"
            onPress={() => closeAndRun(onKeep)}
          />
        </Columns>
      }
      onClose={onClose}>
      <DifferenceList projectId={projectId} tracks={take.tracks} />
    </Sheet>
  );
}
