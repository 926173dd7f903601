import {useDispatch, useSelector} from 'react-redux';
import {describeDocument} from '../../../../domain/documents';
import useDisclosure from '../../../../hooks/useDisclosure';
import {selectDaysByProjectId} from '../../../../stores/slices/days/selectors';
import {updateDocument} from '../../../../stores/slices/documents';
import MenuSheet from '../../../common/MenuSheet';
import DeleteDocumentDialog from '../DeleteDocumentDialog';
import DocumentFormSheet from '../DocumentFormSheet';

/** `onEdited` receives the saved `{title, kind, dayId}`. */
export default function DocumentMenu({isVisible, document, onEdited, onClose}) {
  const dispatch = useDispatch();
  const days = useSelector(state =>
    selectDaysByProjectId(state, document.projectId),
  );
  const formSheet = useDisclosure();
  const deleteDialog = useDisclosure();

  function saveChanges(changes) {
    dispatch(updateDocument({documentId: document.id, changes}));
    onEdited?.(changes);
  }

  const menuItems = [
    {
      icon: 'pencil-outline',
      title: 'Edit details',
      subtitle: 'Rename, or change the type or day',
      onPress: formSheet.open,
    },
    {
      icon: 'trash-can-outline',
      title: 'Delete document',
      isDestructive: true,
      onPress: deleteDialog.open,
    },
  ];

  return (
    <>
      <MenuSheet
        isVisible={isVisible}
        title={document.title}
        subtitle={describeDocument(document, days)}
        items={menuItems}
        onClose={onClose}
      />
      <DocumentFormSheet
        isVisible={formSheet.isVisible}
        title="Edit details"
        submitLabel="Save"
        document={document}
        days={days}
        onSave={saveChanges}
        onClose={formSheet.close}
      />
      <DeleteDocumentDialog
        isVisible={deleteDialog.isVisible}
        document={document}
        onClose={deleteDialog.close}
      />
    </>
  );
}
