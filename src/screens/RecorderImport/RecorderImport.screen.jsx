import {useSelector} from 'react-redux';
import IconButton from '../../components/common/IconButton';
import StackScreen from '../../components/common/StackScreen';
import ImportDone from '../../components/feature/recorderImport/ImportDone';
import ImportReview from '../../components/feature/recorderImport/ImportReview';
import ImportStart from '../../components/feature/recorderImport/ImportStart';
import NothingUsable from '../../components/feature/recorderImport/NothingUsable';
import ReadingProgress from '../../components/feature/recorderImport/ReadingProgress';
import useActiveProject from '../../hooks/useActiveProject';
import useRecorderFiles from '../../hooks/useRecorderFiles';
import useSavedImport from '../../hooks/useSavedImport';
import {selectDayById} from '../../stores/slices/days/selectors';

export default function RecorderImportScreen({navigation, route}) {
  const {project} = useActiveProject();
  const day = useSelector(state => selectDayById(state, route.params.dayId));
  const {progress, contents, errorMessage, pickFiles, cancelReading} =
    useRecorderFiles(project.frameRate);
  const {savedImport, setSavedImport, undoSavedImport} = useSavedImport();
  const isReviewing = !savedImport && contents?.recordings.length > 0;

  function renderStep() {
    if (savedImport) {
      return (
        <ImportDone
          day={day}
          counts={savedImport}
          onClose={navigation.goBack}
          onUndo={undoSavedImport}
        />
      );
    }
    if (isReviewing) {
      return (
        <ImportReview
          key={contents.id}
          day={day}
          {...contents}
          onSaved={setSavedImport}
          onClose={navigation.goBack}
        />
      );
    }
    if (contents) {
      return (
        <NothingUsable
          skippedFiles={contents.skippedFiles}
          onPickFiles={pickFiles}
        />
      );
    }
    if (progress) {
      return <ReadingProgress {...progress} onCancel={cancelReading} />;
    }
    return (
      <ImportStart
        day={day}
        errorMessage={errorMessage}
        onPickFiles={pickFiles}
      />
    );
  }

  return (
    <StackScreen
      title="Import from recorder"
      headerActions={
        isReviewing && (
          <IconButton
            icon="folder-open-outline"
            label="Choose other files"
            onPress={pickFiles}
          />
        )
      }>
      {renderStep()}
    </StackScreen>
  );
}
