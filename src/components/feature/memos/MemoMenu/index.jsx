import {useDispatch} from 'react-redux';
import {formatMemoDuration, MEMO_KIND_LABELS} from '../../../../domain/memos';
import useDisclosure from '../../../../hooks/useDisclosure';
import {removeMemo, updateMemo} from '../../../../stores/slices/takes';
import ConfirmDialog from '../../../common/ConfirmDialog';
import MenuSheet from '../../../common/MenuSheet';

export default function MemoMenu({isVisible, dayId, memo, onClose}) {
  const dispatch = useDispatch();
  const deleteDialog = useDisclosure();
  const memoKey = {dayId, takeId: memo.takeId, memoId: memo.id};
  const otherKind = memo.kind === 'comment' ? 'reference' : 'comment';
  const duration = formatMemoDuration(memo.durationMs);

  const changeKindItem = {
    icon: 'swap-horizontal',
    title: `Mark as ${MEMO_KIND_LABELS[otherKind].toLowerCase()}`,
    onPress: () =>
      dispatch(updateMemo({...memoKey, changes: {kind: otherKind}})),
  };
  const deleteItem = {
    icon: 'trash-can-outline',
    title: 'Delete memo',
    isDestructive: true,
    onPress: deleteDialog.open,
  };

  return (
    <>
      <MenuSheet
        isVisible={isVisible}
        title={MEMO_KIND_LABELS[memo.kind]}
        subtitle={duration}
        items={[changeKindItem, deleteItem]}
        onClose={onClose}
      />
      <ConfirmDialog
        isVisible={deleteDialog.isVisible}
        title="Delete this memo?"
        message={`Its ${duration} of audio goes with it. This can’t be undone.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => dispatch(removeMemo(memoKey))}
        onClose={deleteDialog.close}
      />
    </>
  );
}
