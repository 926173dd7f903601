import {Fragment} from 'react';
import {useSelector} from 'react-redux';
import {formatCount, formatTakeLabel} from '../../../../domain/formats';
import useDisclosure from '../../../../hooks/useDisclosure';
import useTakeEditor from '../../../../hooks/useTakeEditor';
import {selectActiveProject} from '../../../../stores/slices/projects/selectors';
import ConfirmDialog from '../../../common/ConfirmDialog';
import Header from '../../../common/Header';
import IconButton from '../../../common/IconButton';
import ScrollContent from '../../../common/ScrollContent';
import MemoSection from '../../memos/MemoSection';
import LabelFields from './LabelFields';
import NewerTakeBanner from './NewerTakeBanner';
import NoteField from './NoteField';
import RecordingFields from './RecordingFields';
import styles from './style';
import TakeTracks from './TakeTracks';

function describeDeletion({memos}) {
  return memos.length > 0
    ? `Its note, its tracks and ${formatCount(memos.length, 'memo')} go with it.`
    : 'Its note and its tracks go with it.';
}

/** The editor of one take: a screen on a phone, and the side panel in split view. `take` comes from `omitNote`. */
export default function TakeEditor({take, isSceneFocused, onOpenTake, onBack}) {
  const project = useSelector(selectActiveProject);
  const {previousTake, nextTake, isDuplicate, saveChanges, deleteTake} =
    useTakeEditor(take);
  const deleteDialog = useDisclosure();
  const label = formatTakeLabel(take);

  return (
    <>
      <Header
        title={take.scene || take.slate ? label : `Take ${label}`}
        onBack={onBack}>
        <IconButton
          icon="chevron-up"
          label="Previous take"
          isDisabled={!previousTake}
          onPress={() => onOpenTake(previousTake)}
        />
        <IconButton
          icon="chevron-down"
          label="Next take"
          isDisabled={!nextTake}
          onPress={() => onOpenTake(nextTake)}
        />
        <IconButton
          icon="trash-can-outline"
          label="Delete take"
          onPress={deleteDialog.open}
        />
      </Header>
      <NewerTakeBanner
        key={take.id}
        dayId={take.dayId}
        onOpenTake={onOpenTake}
      />
      <ScrollContent contentStyle={styles.content}>
        {/* The key resets the fields' drafts, but not the scroll offset, when the take changes. */}
        <Fragment key={take.id}>
          <LabelFields
            take={take}
            isDuplicate={isDuplicate}
            isSceneFocused={isSceneFocused}
            onSave={saveChanges}
          />
          <NoteField
            projectId={project.id}
            take={take}
            onSave={note => saveChanges({note})}
          />
          <TakeTracks
            projectId={project.id}
            take={take}
            previousTake={previousTake}
            onSave={saveChanges}
          />
          <RecordingFields
            take={take}
            frameRate={project.frameRate}
            onSave={saveChanges}
          />
          <MemoSection take={take} />
        </Fragment>
      </ScrollContent>
      <ConfirmDialog
        isVisible={deleteDialog.isVisible}
        title={`Delete take ${label}?`}
        message={describeDeletion(take)}
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteTake}
        onClose={deleteDialog.close}
      />
    </>
  );
}
