import {useStore} from 'react-redux';
import ChipGroup from '../../components/common/ChipGroup';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import ScrollContent from '../../components/common/ScrollContent';
import StackScreen from '../../components/common/StackScreen';
import TextField from '../../components/common/TextField';
import ValidatedField from '../../components/common/ValidatedField';
import {
  FRAME_RATE_OPTIONS,
  SAMPLE_RATE_OPTIONS,
} from '../../components/feature/projects/projectOptions';
import {formatCount} from '../../domain/formats';
import {formatFrameRate} from '../../domain/frameRates';
import {getProjectNameError} from '../../domain/validation';
import useActiveProject from '../../hooks/useActiveProject';
import useDisclosure from '../../hooks/useDisclosure';
import {selectInvalidTimecodeTakeCount} from '../../stores/slices/takes/selectors';

export default function ProjectFieldsScreen() {
  const store = useStore();
  const {project, saveProject} = useActiveProject();
  // The subject is `{frameRate, takeCount}`.
  const rateDialog = useDisclosure();

  function changeFrameRate(frameRate) {
    const takeCount = selectInvalidTimecodeTakeCount(
      store.getState(),
      project.id,
      frameRate,
    );
    if (takeCount > 0 && frameRate !== project.frameRate) {
      rateDialog.openWith({frameRate, takeCount});
    } else {
      saveProject({frameRate});
    }
  }

  return (
    <StackScreen title="Name and format">
      <ScrollContent>
        <ValidatedField
          label="Project name"
          autoCapitalize="words"
          value={project.name}
          getError={getProjectNameError}
          onSave={name => saveProject({name})}
        />
        <TextField
          label="Production"
          autoCapitalize="words"
          value={project.production}
          onChangeText={production => saveProject({production})}
        />
        <ChipGroup
          label="Frame rate"
          options={FRAME_RATE_OPTIONS}
          value={project.frameRate}
          onChange={changeFrameRate}
        />
        <ChipGroup
          label="Sample rate"
          options={SAMPLE_RATE_OPTIONS}
          value={project.sampleRate}
          onChange={sampleRate => saveProject({sampleRate})}
        />
      </ScrollContent>
      {rateDialog.subject && (
        <ConfirmDialog
          isVisible={rateDialog.isVisible}
          title={`Change to ${formatFrameRate(rateDialog.subject.frameRate)}?`}
          message={`The timecode of ${formatCount(rateDialog.subject.takeCount, 'take')} doesn’t exist at this rate. No timecode is altered: those takes are marked for you to check.`}
          confirmLabel="Change rate"
          onConfirm={() =>
            saveProject({frameRate: rateDialog.subject.frameRate})
          }
          onClose={rateDialog.close}
        />
      )}
    </StackScreen>
  );
}
