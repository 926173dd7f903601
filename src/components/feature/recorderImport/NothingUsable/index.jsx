import useLayout from '../../../../hooks/useLayout';
import Banner from '../../../common/Banner';
import BottomActions from '../../../common/BottomActions';
import Button from '../../../common/Button';
import EmptyState from '../../../common/EmptyState';
import CardList from '../CardList';
import {createSkippedSection} from '../skippedSection';

const MESSAGE =
  'These files have no take that fits this project. Your log is as it was.';

export default function NothingUsable({skippedFiles, onPickFiles}) {
  const {isShort} = useLayout();
  return (
    <>
      <CardList
        header={
          isShort ? (
            <Banner message={MESSAGE} />
          ) : (
            <EmptyState
              icon="file-alert-outline"
              title="Nothing to import"
              message={MESSAGE}
            />
          )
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
