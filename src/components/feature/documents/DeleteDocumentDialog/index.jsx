import {useDispatch} from 'react-redux';
import {removeDocument} from '../../../../stores/slices/documents';
import ConfirmDialog from '../../../common/ConfirmDialog';

export default function DeleteDocumentDialog({isVisible, document, onClose}) {
  const dispatch = useDispatch();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={`Delete “${document.title}”?`}
      message="Tailslate’s copy of the PDF goes with it. Your original file stays where it is."
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => dispatch(removeDocument({documentId: document.id}))}
      onClose={onClose}
    />
  );
}
