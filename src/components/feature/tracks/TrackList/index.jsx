import {memo, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {useStore} from 'react-redux';
import {
  removeTrack,
  suggestTrackNames,
  updateTrack,
} from '../../../../domain/tracks';
import useCast from '../../../../hooks/useCast';
import useDisclosure from '../../../../hooks/useDisclosure';
import {selectKnownTrackNames} from '../../../../stores/slices/takes/selectors';
import Card from '../../../common/Card';
import SuggestionBar from '../../../common/SuggestionBar';
import CastPicker from '../../cast/CastPicker';
import TrackRow from '../TrackRow';
import styles from './style';

/** Edits the tracks of a take or of the template. `onChange` receives the new list. */
function TrackList({projectId, tracks, scopeLabel, isRemoving, onChange}) {
  const store = useStore();
  const {castById} = useCast(projectId);
  const castPicker = useDisclosure();
  // `{index, initialName, knownNames}` of the name being edited.
  const [nameEdit, setNameEdit] = useState(null);

  const changeTrack = (track, changes) =>
    onChange(updateTrack(tracks, track.index, changes));

  function startNameEdit({index, name}) {
    setNameEdit({
      index,
      initialName: name,
      knownNames: selectKnownTrackNames(store.getState(), projectId),
    });
  }

  function endNameEdit() {
    setNameEdit(null);
    Keyboard.dismiss();
  }

  function applySuggestion(track, name) {
    endNameEdit();
    changeTrack(track, {name});
  }

  function openCastPicker(track) {
    endNameEdit();
    castPicker.openWith(track);
  }

  function listSuggestions(track) {
    if (track.index !== nameEdit?.index) {
      return [];
    }
    const query = track.name === nameEdit.initialName ? '' : track.name;
    return suggestTrackNames(nameEdit.knownNames, tracks, query).map(text => ({
      text,
    }));
  }

  return (
    <>
      <Card>
        {tracks.map(track => (
          <View key={track.index}>
            <TrackRow
              track={track}
              castMember={castById.get(track.castMemberId)}
              onChange={changes => changeTrack(track, changes)}
              onNameFocus={() => startNameEdit(track)}
              onNameSubmit={endNameEdit}
              onOpenCast={() => openCastPicker(track)}
              onRemove={
                isRemoving
                  ? () => onChange(removeTrack(tracks, track.index))
                  : undefined
              }
            />
            <SuggestionBar
              suggestions={listSuggestions(track)}
              contentStyle={styles.suggestions}
              onSelect={name => applySuggestion(track, name)}
            />
          </View>
        ))}
      </Card>
      {castPicker.subject && (
        <CastPicker
          isVisible={castPicker.isVisible}
          projectId={projectId}
          track={castPicker.subject}
          tracks={tracks}
          scopeLabel={scopeLabel}
          // A disarmed track is not printed, so casting a track also arms it.
          onAssign={castMemberId =>
            changeTrack(
              castPicker.subject,
              castMemberId ? {castMemberId, armed: true} : {castMemberId},
            )
          }
          onClose={castPicker.close}
        />
      )}
    </>
  );
}

export default memo(TrackList);
