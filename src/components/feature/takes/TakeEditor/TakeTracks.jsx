import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {MAX_TRACK_COUNT} from '../../../../constants/limits';
import {addTrack} from '../../../../domain/tracks';
import useDisclosure from '../../../../hooks/useDisclosure';
import useTakeTrackActions from '../../../../hooks/useTakeTrackActions';
import Button from '../../../common/Button';
import IconButton from '../../../common/IconButton';
import MenuSheet from '../../../common/MenuSheet';
import Text from '../../../common/Text';
import TrackList from '../../tracks/TrackList';
import styles from './style';

export default function TakeTracks({projectId, take, previousTake, onSave}) {
  const {matchesTemplate, copyToTemplate, copyFromTake, applyToSlate} =
    useTakeTrackActions(projectId, take);
  const menu = useDisclosure();
  const [isRemoving, setIsRemoving] = useState(false);
  const saveTracks = useCallback(tracks => onSave({tracks}), [onSave]);
  const hasTracks = take.tracks.length > 0;
  const isFull = take.tracks.length === MAX_TRACK_COUNT;

  function appendTrack() {
    setIsRemoving(false);
    saveTracks(addTrack(take.tracks));
  }

  const menuItems = [
    {
      icon: 'plus',
      title: 'Add track',
      subtitle: isFull
        ? `A take holds up to ${MAX_TRACK_COUNT} tracks`
        : undefined,
      isDisabled: isFull,
      onPress: appendTrack,
    },
    {
      icon: 'minus',
      title: 'Remove tracks',
      isDisabled: !hasTracks,
      onPress: () => setIsRemoving(true),
    },
    {
      icon: 'arrow-down-bold-outline',
      title: 'Use for next takes',
      onPress: copyToTemplate,
    },
    {
      icon: 'content-copy',
      title: 'Copy from previous take',
      isDisabled: !previousTake,
      onPress: () => copyFromTake(previousTake),
    },
    {
      icon: 'movie-open-outline',
      title: 'Apply to all takes of this slate',
      onPress: applyToSlate,
    },
  ];

  return (
    <View>
      <View style={styles.tracksHeader}>
        <Text role="heading" variant="bodyStrong" style={styles.tracksTitle}>
          Tracks
        </Text>
        {isRemoving && (
          <Button
            label="Done"
            variant="link"
            onPress={() => setIsRemoving(false)}
          />
        )}
        {!isRemoving && !matchesTemplate && (
          <Button
            label="Use for next takes"
            variant="link"
            onPress={copyToTemplate}
          />
        )}
        <IconButton
          icon="dots-horizontal"
          label="Track options"
          onPress={menu.open}
        />
      </View>
      {hasTracks ? (
        <TrackList
          projectId={projectId}
          tracks={take.tracks}
          scopeLabel="this take"
          isRemoving={isRemoving}
          onChange={saveTracks}
        />
      ) : (
        <Button
          label="Add track"
          icon="plus"
          variant="outline"
          onPress={appendTrack}
        />
      )}
      <MenuSheet
        isVisible={menu.isVisible}
        title="Tracks of this take"
        items={menuItems}
        onClose={menu.close}
      />
    </View>
  );
}
