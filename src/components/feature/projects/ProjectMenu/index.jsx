import {useDispatch, useStore} from 'react-redux';
import {formatCount} from '../../../../domain/formats';
import {getProjectNameError} from '../../../../domain/validation';
import useDisclosure from '../../../../hooks/useDisclosure';
import {selectDaysByProjectId} from '../../../../stores/slices/days/selectors';
import {updateProject} from '../../../../stores/slices/projects';
import {deleteProject} from '../../../../stores/slices/projects/thunks';
import {selectProjectTakeCount} from '../../../../stores/slices/takes/selectors';
import ConfirmDialog from '../../../common/ConfirmDialog';
import FormSheet from '../../../common/Form/FormSheet';
import FormTextField from '../../../common/Form/FormTextField';
import MenuSheet from '../../../common/MenuSheet';

function describeDeletion(state, projectId) {
  const days = formatCount(
    selectDaysByProjectId(state, projectId).length,
    'day',
  );
  const takes = formatCount(selectProjectTakeCount(state, projectId), 'take');
  return `This deletes its ${days} and ${takes}, with all memos, documents and reports. It can’t be undone.`;
}

export default function ProjectMenu({isVisible, project, onClose}) {
  const store = useStore();
  const dispatch = useDispatch();
  const renameSheet = useDisclosure();
  const deleteDialog = useDisclosure();

  return (
    <>
      <MenuSheet
        isVisible={isVisible}
        title={project.name}
        items={[
          {icon: 'pencil-outline', title: 'Rename', onPress: renameSheet.open},
          {
            icon: 'trash-can-outline',
            title: 'Delete project',
            isDestructive: true,
            onPress: () =>
              deleteDialog.openWith(
                describeDeletion(store.getState(), project.id),
              ),
          },
        ]}
        onClose={onClose}
      />
      <FormSheet
        isVisible={renameSheet.isVisible}
        title="Rename project"
        submitLabel="Save"
        defaultValues={{name: project.name}}
        onSubmit={({name}) =>
          dispatch(
            updateProject({
              projectId: project.id,
              changes: {name: name.trim()},
            }),
          )
        }
        onClose={renameSheet.close}>
        <FormTextField
          name="name"
          label="Project name"
          autoCapitalize="words"
          autoFocus
          getError={getProjectNameError}
        />
      </FormSheet>
      <ConfirmDialog
        isVisible={deleteDialog.isVisible}
        title={`Delete ${project.name}?`}
        message={deleteDialog.subject}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => dispatch(deleteProject(project.id))}
        onClose={deleteDialog.close}
      />
    </>
  );
}
