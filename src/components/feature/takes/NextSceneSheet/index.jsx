import {useFormContext, useWatch} from 'react-hook-form';
import {formatTakeLabel} from '../../../../domain/formats';
import {
  getFirstSlateOfNextScene,
  getNextLabel,
  getNextUnusedScene,
  listScenes,
} from '../../../../domain/takeNumbering';
import ChipGroup from '../../../common/ChipGroup';
import Columns from '../../../common/Columns';
import FormSheet from '../../../common/Form/FormSheet';
import FormTextField from '../../../common/Form/FormTextField';
import Text from '../../../common/Text';
import {LABEL_INPUT_PROPS} from '../labelInputProps';

const getSceneError = scene => (scene.trim() === '' ? 'Type a scene.' : null);

function SceneFields({takes, otherTakes}) {
  const {setValue} = useFormContext();
  const setup = useWatch();
  const sceneOptions = listScenes(takes).map(scene => ({
    value: scene,
    label: scene,
  }));
  return (
    <>
      <Columns>
        <FormTextField
          name="scene"
          label="Scene"
          getError={getSceneError}
          {...LABEL_INPUT_PROPS}
        />
        <FormTextField name="slate" label="Slate" {...LABEL_INPUT_PROPS} />
      </Columns>
      <Text variant="small" color="textSecondary" numberOfLines={2}>
        Starts at {formatTakeLabel(getNextLabel(otherTakes, setup))}
      </Text>
      {sceneOptions.length > 0 && (
        <ChipGroup
          label="Scenes of this day"
          options={sceneOptions}
          value={setup.scene}
          onChange={scene => setValue('scene', scene, {shouldValidate: true})}
        />
      )}
    </>
  );
}

/**
 * `takes` is the day, with at least one take. `otherTakes` omits the rolling take,
 * which is about to be relabelled. `onSubmit` receives `{scene, slate}`.
 */
export default function NextSceneSheet({
  isVisible,
  takes,
  otherTakes,
  onSubmit,
  onClose,
}) {
  return (
    <FormSheet
      isVisible={isVisible}
      title="Next scene"
      submitLabel="Start scene"
      defaultValues={{
        scene: getNextUnusedScene(takes),
        slate: getFirstSlateOfNextScene(takes),
      }}
      onSubmit={({scene, slate}) =>
        onSubmit({scene: scene.trim(), slate: slate.trim()})
      }
      onClose={onClose}>
      <SceneFields takes={takes} otherTakes={otherTakes} />
    </FormSheet>
  );
}
