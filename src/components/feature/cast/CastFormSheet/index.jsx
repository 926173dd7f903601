import {useDispatch, useSelector} from 'react-redux';
import {MAX_CAST_PER_PROJECT} from '../../../../constants/limits';
import {createCastMemberRecord} from '../../../../domain/records';
import {getCastMemberError} from '../../../../domain/validation';
import {addCastMember, updateCastMember} from '../../../../stores/slices/cast';
import {selectAllCast} from '../../../../stores/slices/cast/selectors';
import FormSheet from '../../../common/Form/FormSheet';
import FormTextField from '../../../common/Form/FormTextField';

/** Edits `castMember`, or adds a member and passes it to `onAdded`. */
export default function CastFormSheet({
  projectId,
  castMember,
  initialCharacter = '',
  submitLabel = 'Save',
  onAdded,
  ...sheetProps
}) {
  const dispatch = useDispatch();
  const isFull = useSelector(
    state => selectAllCast(state, projectId).length >= MAX_CAST_PER_PROJECT,
  );

  function getError(_character, values) {
    return isFull && !castMember
      ? `A project holds up to ${MAX_CAST_PER_PROJECT} cast members.`
      : getCastMemberError(values);
  }

  function saveCastMember({character, name}) {
    const fields = {character: character.trim(), name: name.trim()};
    if (castMember) {
      dispatch(
        updateCastMember({
          projectId,
          castMemberId: castMember.id,
          changes: fields,
        }),
      );
      return;
    }
    const addedMember = createCastMemberRecord({projectId, ...fields});
    dispatch(addCastMember(addedMember));
    onAdded?.(addedMember);
  }

  return (
    <FormSheet
      title={castMember ? 'Edit cast member' : 'New cast member'}
      submitLabel={submitLabel}
      defaultValues={{
        character: castMember?.character ?? initialCharacter,
        name: castMember?.name ?? '',
      }}
      onSubmit={saveCastMember}
      {...sheetProps}>
      <FormTextField
        name="character"
        nextName="name"
        label="Character"
        autoCapitalize="words"
        autoFocus
        getError={getError}
      />
      <FormTextField
        name="name"
        label="Name"
        placeholder="Actor or interviewee"
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
