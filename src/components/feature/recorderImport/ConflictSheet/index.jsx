import {formatCount, formatTakeLabel} from '../../../../domain/formats';
import {
  copyConflictChoices,
  isDifferenceAccepted,
  listSameConflicts,
  setDifferenceAccepted,
} from '../../../../domain/takeImport/choices';
import {isConflict} from '../../../../domain/takeImport/differences';
import Button from '../../../common/Button';
import Columns from '../../../common/Columns';
import Section from '../../../common/Section';
import Sheet from '../../../common/Sheet';
import ValueOption from './ValueOption';

/** Chooses between the log's and the recorder's value for each conflict of `item`. */
export default function ConflictSheet({
  isVisible,
  item,
  items,
  choices,
  onChoicesChange,
  onClose,
}) {
  const similarTakeCount = new Set(
    listSameConflicts(items, item).map(recurrence => recurrence.item),
  ).size;

  function applyToSimilarTakes() {
    onChoicesChange(copyConflictChoices(choices, items, item));
    onClose();
  }

  function renderConflict(conflict) {
    const getOptionProps = isAccepted => ({
      fieldLabel: conflict.label,
      isMonospaced: conflict.isMonospaced,
      isSelected: isDifferenceAccepted(choices, item, conflict) === isAccepted,
      onPress: () =>
        onChoicesChange(
          setDifferenceAccepted(choices, item, conflict, isAccepted),
        ),
    });
    return (
      <Section key={conflict.label} title={conflict.label}>
        <Columns>
          <ValueOption
            source="Your log"
            text={conflict.loggedText}
            {...getOptionProps(false)}
          />
          <ValueOption
            source="Recorder"
            text={conflict.recordedText}
            {...getOptionProps(true)}
          />
        </Columns>
      </Section>
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Which do you keep?"
      subtitle={`Take ${formatTakeLabel(item.logged ?? item.recorded)}`}
      footer={
        <Columns>
          {similarTakeCount > 1 && (
            <Button
              label={`Same for ${formatCount(similarTakeCount, 'take')}`}
              onPress={applyToSimilarTakes}
            />
          )}
          <Button variant="primary" label="Done" onPress={onClose} />
        </Columns>
      }
      onClose={onClose}>
      {item.differences.filter(isConflict).map(renderConflict)}
    </Sheet>
  );
}
