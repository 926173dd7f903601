import Overlay from '../Overlay';
import SheetPanel from './SheetPanel';

/** A bottom sheet. `children` scroll; `footer` stays above the keyboard. */
export default function Sheet({isVisible, onDismissed, ...panelProps}) {
  return (
    <Overlay
      isVisible={isVisible}
      label={panelProps.title}
      onClose={panelProps.onClose}
      onDismissed={onDismissed}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
