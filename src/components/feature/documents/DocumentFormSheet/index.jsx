import {
  DOCUMENT_KINDS,
  getDocumentTitleError,
} from '../../../../domain/documents';
import FormChipGroup from '../../../common/Form/FormChipGroup';
import FormSheet from '../../../common/Form/FormSheet';
import FormTextField from '../../../common/Form/FormTextField';
import DayField from './DayField';

/** Edits `document`; `onSave` receives `{title, kind, dayId}`. Other props go to FormSheet. */
export default function DocumentFormSheet({
  document: {title, kind, dayId},
  days,
  onSave,
  ...sheetProps
}) {
  return (
    <FormSheet
      defaultValues={{title, kind, dayId}}
      onSubmit={values => onSave({...values, title: values.title.trim()})}
      {...sheetProps}>
      <FormTextField
        name="title"
        label="Title"
        autoCapitalize="sentences"
        getError={getDocumentTitleError}
      />
      <FormChipGroup name="kind" label="Type" options={DOCUMENT_KINDS} />
      <DayField name="dayId" days={days} />
    </FormSheet>
  );
}
