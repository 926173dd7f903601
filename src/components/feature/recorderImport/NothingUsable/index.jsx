import BottomActions from '../../../common/BottomActions';
import Button from '../../../common/Button';
import EmptyState from '../../../common/EmptyState';
import CardList from '../CardList';
import {createSkippedSection} from '../skippedSection';

export default function NothingUsable({skippedFiles, onPickFiles}) {
  return (
    <>
      <CardList
        header={
          <EmptyState
            icon="file-alert-outline"
            title="Nothing to import"
            message="These files have no take that fits this project. Your log is as it was."
          />
        }
        sections={[createSkippedSection(skippedFiles)]}
      />
      <BottomActions>
        <Button
          variant="primary"
          icon="folder-open-outline"
          label="Choose other files"
          onPress={onPickFiles}
        />
      </BottomActions>
    </>
  );
}
