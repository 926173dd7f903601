import {useDispatch, useSelector} from 'react-redux';
import FormSheet from '../../components/common/Form/FormSheet';
import FormTextField from '../../components/common/Form/FormTextField';
import {
  MAX_ABBREVIATIONS_PER_PROJECT,
  MAX_EXPANSION_LENGTH,
  MAX_SHORTCUT_LENGTH,
} from '../../constants/limits';
import {createAbbreviationRecord} from '../../domain/records';
import {getExpansionError, getShortcutError} from '../../domain/validation';
import {
  addAbbreviation,
  updateAbbreviation,
} from '../../stores/slices/abbreviations';
import {selectAbbreviations} from '../../stores/slices/abbreviations/selectors';

/** Edits `abbreviation`, or adds one when there is none. */
export default function AbbreviationFormSheet({
  isVisible,
  projectId,
  abbreviation,
  onClose,
}) {
  const dispatch = useDispatch();
  const otherAbbreviations = useSelector(state =>
    selectAbbreviations(state, projectId),
  ).filter(({id}) => id !== abbreviation?.id);

  function getError(shortcut) {
    return otherAbbreviations.length >= MAX_ABBREVIATIONS_PER_PROJECT
      ? `A project holds up to ${MAX_ABBREVIATIONS_PER_PROJECT} abbreviations.`
      : getShortcutError(shortcut, otherAbbreviations);
  }

  function saveAbbreviation({shortcut, expansion}) {
    const fields = {shortcut: shortcut.trim(), expansion: expansion.trim()};
    dispatch(
      abbreviation
        ? updateAbbreviation({
            projectId,
            abbreviationId: abbreviation.id,
            changes: fields,
          })
        : addAbbreviation(createAbbreviationRecord({projectId, ...fields})),
    );
  }

  return (
    <FormSheet
      isVisible={isVisible}
      title={abbreviation ? 'Edit abbreviation' : 'New abbreviation'}
      submitLabel="Save"
      defaultValues={{
        shortcut: abbreviation?.shortcut ?? '',
        expansion: abbreviation?.expansion ?? '',
      }}
      onSubmit={saveAbbreviation}
      onClose={onClose}>
      <FormTextField
        name="shortcut"
        nextName="expansion"
        label="Shortcut"
        variant="mono"
        autoCapitalize="none"
        autoFocus
        maxLength={MAX_SHORTCUT_LENGTH}
        getError={getError}
      />
      <FormTextField
        name="expansion"
        label="Stands for"
        autoCapitalize="none"
        maxLength={MAX_EXPANSION_LENGTH}
        getError={getExpansionError}
      />
    </FormSheet>
  );
}
