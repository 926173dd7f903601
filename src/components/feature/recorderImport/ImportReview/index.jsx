import {useMemo, useRef} from 'react';
import {
  formatCount,
  formatNumber,
  joinDetails,
} from '../../../../domain/formats';
import {
  isItemSelected,
  setItemsSelected,
} from '../../../../domain/takeImport/choices';
import {IMPORT_STATUS} from '../../../../domain/takeImport/review';
import useDisclosure from '../../../../hooks/useDisclosure';
import useImportReview from '../../../../hooks/useImportReview';
import Banner from '../../../common/Banner';
import BottomActions from '../../../common/BottomActions';
import Button from '../../../common/Button';
import CardList from '../CardList';
import ConflictSheet from '../ConflictSheet';
import ReviewRow from '../ReviewRow';
import {createSkippedSection} from '../skippedSection';
import ReviewSummary from './ReviewSummary';
import {groupItemsBySection, SECTION_TITLES} from './sections';

function ImportButton({counts, isDisabled, onPress, onClose}) {
  const {addedCount, updatedCount, addedCastCount} = counts;
  const takeCount = addedCount + updatedCount;
  if (takeCount === 0) {
    return (
      <Button label="Close" detail="Nothing to change" onPress={onClose} />
    );
  }
  return (
    <Button
      variant="primary"
      label={`Import ${formatCount(takeCount, 'take')}`}
      detail={joinDetails(
        addedCount > 0 && `${formatNumber(addedCount)} new`,
        updatedCount > 0 && `${formatNumber(updatedCount)} updated`,
        addedCastCount > 0 && `${formatNumber(addedCastCount)} new cast`,
      )}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}

/** Shows what an import would change, and saves it. `onSaved` receives the result of `saveImport`. */
export default function ImportReview({
  day,
  fileCount,
  recordings,
  skippedFiles,
  onSaved,
  onClose,
}) {
  const {items, choices, setChoices, counts, limitError, saveImport} =
    useImportReview(day, recordings);
  const itemsBySection = useMemo(() => groupItemsBySection(items), [items]);
  const conflictSheet = useDisclosure();
  const listRef = useRef(null);

  function createSelectAllAction(title, sectionItems) {
    const areAllSelected = sectionItems.every(item =>
      isItemSelected(choices, item),
    );
    const label = areAllSelected ? 'Untick all' : 'Tick all';
    return {
      label,
      accessibilityLabel: `${label}: ${title}`,
      onPress: () =>
        setChoices(setItemsSelected(choices, sectionItems, !areAllSelected)),
    };
  }

  const takeSections = Object.entries(SECTION_TITLES).map(
    ([sectionId, title]) => {
      const values = itemsBySection[sectionId];
      const hasAction =
        values.length > 1 && sectionId !== IMPORT_STATUS.unchanged;
      return {
        title,
        values,
        action: hasAction && createSelectAllAction(title, values),
        renderValue: item => (
          <ReviewRow
            item={item}
            choices={choices}
            onChoicesChange={setChoices}
            onOpenConflicts={() => conflictSheet.openWith(item.id)}
          />
        ),
      };
    },
  );
  const skippedSection = createSkippedSection(skippedFiles);

  return (
    <>
      <CardList
        ref={listRef}
        header={
          <ReviewSummary
            day={day}
            fileCount={fileCount}
            skippedCount={skippedFiles.length}
            itemsBySection={itemsBySection}
            onShowSkipped={() =>
              listRef.current.scrollToSection(skippedSection.title)
            }
          />
        }
        sections={[...takeSections, skippedSection]}
      />
      <BottomActions>
        {limitError && <Banner tone="error" message={limitError} />}
        <ImportButton
          counts={counts}
          isDisabled={limitError !== null}
          onPress={() => onSaved(saveImport())}
          onClose={onClose}
        />
      </BottomActions>
      {conflictSheet.subject !== undefined && (
        <ConflictSheet
          isVisible={conflictSheet.isVisible}
          item={items[conflictSheet.subject]}
          items={items}
          choices={choices}
          onChoicesChange={setChoices}
          onClose={conflictSheet.close}
        />
      )}
    </>
  );
}
