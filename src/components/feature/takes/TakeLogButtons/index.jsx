import {memo} from 'react';
import {View} from 'react-native';
import {formatTakeLabel} from '../../../../domain/formats';
import useLayout from '../../../../hooks/useLayout';
import useTakeLogging from '../../../../hooks/useTakeLogging';
import Button from '../../../common/Button';
import NextSceneSheet from '../NextSceneSheet';
import TrackChangeSheet from '../TrackChangeSheet';
import styles from './style';

/** Next scene, Next slate and New take. A recording has its take already, so New take then opens it. */
function TakeLogButtons({day, onTakeLogged, onOpenTake}) {
  const {isShort} = useLayout();
  const logging = useTakeLogging(day, onTakeLogged);
  const {hasTakes, rollingLabel, scenePrompt, trackPrompt} = logging;
  const relabelDetail = rollingLabel ? 'for this take' : undefined;
  const secondaryStyle = isShort ? styles.columnButton : styles.secondaryButton;

  function getPrimaryButtonProps() {
    if (rollingLabel) {
      return {
        label: 'Open take',
        detail: rollingLabel,
        onPress: () => onOpenTake(logging.getRollingTake()),
      };
    }
    return {
      label: 'New take',
      onPress: logging.logNextTake,
      ...(hasTakes
        ? {detail: formatTakeLabel(logging.nextLabel)}
        : {icon: 'plus'}),
    };
  }

  return (
    <View style={isShort ? styles.column : styles.row}>
      {hasTakes && (
        <>
          <Button
            label="Next scene"
            detail={relabelDetail}
            style={secondaryStyle}
            onPress={logging.openScenePrompt}
          />
          <Button
            label="Next slate"
            detail={relabelDetail}
            style={secondaryStyle}
            onPress={logging.logNextSlate}
          />
        </>
      )}
      <Button
        variant="primary"
        style={isShort ? styles.columnButton : styles.primaryButton}
        {...getPrimaryButtonProps()}
      />
      {scenePrompt.subject && (
        <NextSceneSheet
          isVisible={scenePrompt.isVisible}
          takes={scenePrompt.subject.takes}
          otherTakes={scenePrompt.subject.otherTakes}
          onSubmit={logging.logNextScene}
          onClose={scenePrompt.close}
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
