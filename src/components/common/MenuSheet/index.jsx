import {useRef} from 'react';
import Card from '../Card';
import ListRow from '../ListRow';
import Sheet from '../Sheet';

/**
 * `items` is a list of ListRow props. An item's `onPress` runs after the sheet
 * is dismissed, because iOS cannot present a picker or share sheet over it.
 */
export default function MenuSheet({items, onClose, ...sheetProps}) {
  const selectedItem = useRef(null);

  function selectItem(item) {
    selectedItem.current = item;
    onClose();
  }

  function runSelectedItem() {
    selectedItem.current?.onPress();
    selectedItem.current = null;
  }

  return (
    <Sheet onClose={onClose} onDismissed={runSelectedItem} {...sheetProps}>
      <Card>
        {items.map(item => (
          <ListRow
            key={item.title}
            {...item}
            onPress={() => selectItem(item)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
