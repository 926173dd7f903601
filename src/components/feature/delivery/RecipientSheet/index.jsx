import {useDispatch} from 'react-redux';
import {getMailAddressError} from '../../../../domain/delivery/reportMail';
import {updateProject} from '../../../../stores/slices/projects';
import FormSheet from '../../../common/Form/FormSheet';
import FormTextField from '../../../common/Form/FormTextField';
import {MAIL_INPUT_PROPS} from '../mailInputProps';

const getRecipientError = text =>
  text.trim() === '' ? null : getMailAddressError(text);

export default function RecipientSheet({project, isVisible, onClose}) {
  const dispatch = useDispatch();

  function saveRecipient({recipient}) {
    const changes = {mailRecipient: recipient.trim()};
    dispatch(updateProject({projectId: project.id, changes}));
  }

  return (
    <FormSheet
      isVisible={isVisible}
      title="Who gets the report?"
      subtitle={`Remembered for every day of ${project.name}`}
      defaultValues={{recipient: project.mailRecipient}}
      submitLabel="Save"
      onSubmit={saveRecipient}
      onClose={onClose}>
      <FormTextField
        name="recipient"
        label="Recipient"
        placeholder="post@example.com"
        hint="You can add more people in the mail itself."
        autoFocus
        getError={getRecipientError}
        {...MAIL_INPUT_PROPS}
      />
    </FormSheet>
  );
}
