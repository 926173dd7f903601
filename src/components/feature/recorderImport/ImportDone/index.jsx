import useLayout from '../../../../hooks/useLayout';
import BottomActions from '../../../common/BottomActions';
import Button from '../../../common/Button';
import Columns from '../../../common/Columns';
import EmptyState from '../../../common/EmptyState';
import CountTiles from '../CountTiles';
import styles from './style';

export default function ImportDone({day, counts, onClose, onUndo}) {
  const {isShort} = useLayout();
  const {addedCount, updatedCount, addedCastCount} = counts;
  const tiles = [
    {
      label: 'Added',
      count: addedCount,
      icon: 'plus-circle-outline',
      color: 'successText',
    },
    {label: 'Updated', count: updatedCount, icon: 'auto-fix', color: 'info'},
    addedCastCount > 0 && {
      label: 'New cast',
      count: addedCastCount,
      icon: 'account-plus-outline',
      color: 'accent',
    },
  ];
  return (
    <>
      <EmptyState
        icon="check-bold"
        title={`Imported into Day ${day.dayNumber}`}
        message={
          !isShort &&
          'The takes are in your log, and you can remove the card or drive.'
        }>
        <CountTiles tiles={tiles.filter(Boolean)} style={styles.tiles} />
      </EmptyState>
      <BottomActions>
        <Columns>
          <Button icon="undo" label="Undo import" onPress={onUndo} />
          <Button variant="primary" label="Show takes" onPress={onClose} />
        </Columns>
      </BottomActions>
    </>
  );
}
