import {memo} from 'react';
import {View} from 'react-native';
import {useStore} from 'react-redux';
import {formatTakeLabel} from '../../../../domain/formats';
import useDisclosure from '../../../../hooks/useDisclosure';
import useLayout from '../../../../hooks/useLayout';
import useTakeLogging from '../../../../hooks/useTakeLogging';
import {selectTakesByDayId} from '../../../../stores/slices/takes/selectors';
import Button from '../../../common/Button';
import NextSceneSheet from '../NextSceneSheet';
import TrackChangeSheet from '../TrackChangeSheet';
import styles from './style';

/** Next scene, Next slate and New take. */
function TakeLogButtons({day, onTakeLogged}) {
  const store = useStore();
  const {isShort} = useLayout();
  const logging = useTakeLogging(day, onTakeLogged);
  const {hasTakes, trackPrompt} = logging;
  // The subject is the day's takes.
  const sceneSheet = useDisclosure();
  const secondaryStyle = !isShort && styles.secondaryButton;

  return (
    <View style={isShort ? styles.column : styles.row}>
      {hasTakes && (
        <>
          <Button
            label="Next scene"
            style={secondaryStyle}
            onPress={() =>
              sceneSheet.openWith(selectTakesByDayId(store.getState(), day.id))
            }
          />
          <Button
            label="Next slate"
            style={secondaryStyle}
            onPress={logging.logNextSlate}
          />
        </>
      )}
      <Button
        label="New take"
        detail={hasTakes ? formatTakeLabel(logging.nextLabel) : undefined}
        icon={hasTakes ? undefined : 'plus'}
        variant="primary"
        style={!isShort && styles.primaryButton}
        onPress={logging.logNextTake}
      />
      {sceneSheet.subject && (
        <NextSceneSheet
          isVisible={sceneSheet.isVisible}
          takes={sceneSheet.subject}
          onSubmit={logging.logSetup}
          onClose={sceneSheet.close}
        />
      )}
      {trackPrompt.subject && (
        <TrackChangeSheet
          isVisible={trackPrompt.isVisible}
          projectId={day.projectId}
          take={trackPrompt.subject.editedTake}
          onKeep={logging.keepEditedTracks}
          onRevert={logging.revertToTemplate}
          onClose={trackPrompt.close}
        />
      )}
    </View>
  );
}

export default memo(TakeLogButtons);
