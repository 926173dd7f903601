import {getProjectNameError} from '../../../../domain/validation';
import FormChipGroup from '../../../common/Form/FormChipGroup';
import FormSheet from '../../../common/Form/FormSheet';
import FormTextField from '../../../common/Form/FormTextField';
import {FRAME_RATE_OPTIONS, SAMPLE_RATE_OPTIONS} from '../projectOptions';

/** `projects` is newest first; the newest supplies the default rates. */
export default function NewProjectSheet({
  isVisible,
  projects,
  onCreate,
  onClose,
}) {
  const {frameRate = '25', sampleRate = 48000} = projects[0] ?? {};
  const sourceOptions = [
    {value: null, label: 'Start fresh'},
    ...projects.map(project => ({value: project.id, label: project.name})),
  ];

  return (
    <FormSheet
      isVisible={isVisible}
      title="New project"
      submitLabel="Create project"
      defaultValues={{
        name: '',
        production: '',
        frameRate,
        sampleRate,
        sourceProjectId: null,
      }}
      onSubmit={values =>
        onCreate({
          ...values,
          name: values.name.trim(),
          production: values.production.trim(),
        })
      }
      onClose={onClose}>
      <FormTextField
        name="name"
        nextName="production"
        label="Project name"
        autoCapitalize="words"
        autoFocus
        getError={getProjectNameError}
      />
      {/* The return key only closes the keyboard, which hides the rates below. */}
      <FormTextField
        name="production"
        label="Production"
        autoCapitalize="words"
        onSubmitEditing={undefined}
      />
      <FormChipGroup
        name="frameRate"
        label="Frame rate"
        options={FRAME_RATE_OPTIONS}
      />
      <FormChipGroup
        name="sampleRate"
        label="Sample rate"
        options={SAMPLE_RATE_OPTIONS}
      />
      {projects.length > 0 && (
        <FormChipGroup
          name="sourceProjectId"
          label="Copy tracks and abbreviations from"
          options={sourceOptions}
        />
      )}
    </FormSheet>
  );
}
