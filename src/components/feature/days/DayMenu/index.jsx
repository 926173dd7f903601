import {useDispatch} from 'react-redux';
import {formatLongDate} from '../../../../domain/calendarDate';
import {formatCount} from '../../../../domain/formats';
import useDisclosure from '../../../../hooks/useDisclosure';
import {removeDay} from '../../../../stores/actions';
import ConfirmDialog from '../../../common/ConfirmDialog';
import MenuSheet from '../../../common/MenuSheet';
import DayFormSheet from '../DayFormSheet';

export default function DayMenu({isVisible, day, takeCount, onClose}) {
  const dispatch = useDispatch();
  const formSheet = useDisclosure();
  const deleteDialog = useDisclosure();
  const title = `Day ${day.dayNumber}`;

  return (
    <>
      <MenuSheet
        isVisible={isVisible}
        title={title}
        subtitle={formatLongDate(day.date)}
        items={[
          {icon: 'pencil-outline', title: 'Edit day', onPress: formSheet.open},
          {
            icon: 'trash-can-outline',
            title: 'Delete day',
            isDestructive: true,
            onPress: deleteDialog.open,
          },
        ]}
        onClose={onClose}
      />
      <DayFormSheet
        isVisible={formSheet.isVisible}
        projectId={day.projectId}
        day={day}
        onClose={formSheet.close}
      />
      <ConfirmDialog
        isVisible={deleteDialog.isVisible}
        title={
          takeCount > 0
            ? `Delete ${title} and its ${formatCount(takeCount, 'take')}?`
            : `Delete ${title}?`
        }
        message="Its memos and its report go with it. Its documents stay in the project. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() =>
          dispatch(removeDay({projectId: day.projectId, dayId: day.id}))
        }
        onClose={deleteDialog.close}
      />
    </>
  );
}
