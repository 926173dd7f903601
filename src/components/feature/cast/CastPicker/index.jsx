import {useState} from 'react';
import {joinDetails} from '../../../../domain/formats';
import {searchCast} from '../../../../domain/takeSearch';
import useCast from '../../../../hooks/useCast';
import useDisclosure from '../../../../hooks/useDisclosure';
import useLayout from '../../../../hooks/useLayout';
import Badge from '../../../common/Badge';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import Columns from '../../../common/Columns';
import ListRow from '../../../common/ListRow';
import SearchField from '../../../common/SearchField';
import Sheet from '../../../common/Sheet';
import CastFormSheet from '../CastFormSheet';
import CastRow from '../CastRow';

const MIN_SEARCHABLE_COUNT = 7;

function OtherTrackBadge({castMember, track, tracks}) {
  const otherTrack = tracks.find(
    ({index, castMemberId}) =>
      castMemberId === castMember.id && index !== track.index,
  );
  return otherTrack ? <Badge label={`On track ${otherTrack.index}`} /> : null;
}

/** Assigns a cast member to `track`, one of `tracks`. `onAssign` receives an id or null. */
export default function CastPicker({
  isVisible,
  projectId,
  track,
  tracks,
  scopeLabel,
  onAssign,
  onClose,
}) {
  const {availableCast} = useCast(projectId);
  const {isNarrow} = useLayout();
  const formSheet = useDisclosure();
  const [query, setQuery] = useState('');
  const matches = searchCast(availableCast, query);

  function closePicker() {
    setQuery('');
    onClose();
  }

  function assignCastMember(castMemberId) {
    closePicker();
    onAssign(castMemberId);
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        title={`Who is on track ${track.index}?`}
        subtitle={joinDetails(track.name, scopeLabel)}
        footer={
          <Columns>
            <Button label="Nobody" onPress={() => assignCastMember(null)} />
            <Button
              label="Add cast member"
              icon={isNarrow ? undefined : 'plus'}
              onPress={formSheet.open}
            />
          </Columns>
        }
        onClose={closePicker}>
        {availableCast.length >= MIN_SEARCHABLE_COUNT && (
          <SearchField
            label="Search the cast"
            value={query}
            onChangeText={setQuery}
          />
        )}
        <Card>
          {matches.map(castMember => (
            <CastRow
              key={castMember.id}
              castMember={castMember}
              isSelected={castMember.id === track.castMemberId}
              trailing={
                <OtherTrackBadge
                  castMember={castMember}
                  track={track}
                  tracks={tracks}
                />
              }
              onPress={() => assignCastMember(castMember.id)}
            />
          ))}
          {matches.length === 0 && (
            <ListRow
              icon="account-multiple-outline"
              title={
                availableCast.length === 0
                  ? 'No cast yet'
                  : 'Nobody by that name'
              }
              subtitle="Add a cast member, and they go straight on this track."
            />
          )}
        </Card>
      </Sheet>
      <CastFormSheet
        isVisible={formSheet.isVisible}
        projectId={projectId}
        initialCharacter={query}
        submitLabel={`Put on track ${track.index}`}
        onAdded={castMember => assignCastMember(castMember.id)}
        onClose={formSheet.close}
      />
    </>
  );
}
