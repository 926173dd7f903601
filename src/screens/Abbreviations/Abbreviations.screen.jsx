import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import BottomActions from '../../components/common/BottomActions';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import StackScreen from '../../components/common/StackScreen';
import Text from '../../components/common/Text';
import useDisclosure from '../../hooks/useDisclosure';
import {removeAbbreviation} from '../../stores/slices/abbreviations';
import {selectAbbreviations} from '../../stores/slices/abbreviations/selectors';
import {selectActiveProject} from '../../stores/slices/projects/selectors';
import AbbreviationFormSheet from './AbbreviationFormSheet';
import styles from './Abbreviations.style';

function AbbreviationRow({abbreviation, onEdit, onDelete}) {
  const {shortcut, expansion} = abbreviation;
  return (
    <ListRow
      title={expansion}
      accessibilityLabel={`${shortcut}, ${expansion}`}
      leading={
        <View style={styles.shortcut}>
          <Text variant="monoBold" color="textAccent" isCentered>
            {shortcut}
          </Text>
        </View>
      }
      action={
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={`Delete ${shortcut}`}
          onPress={() => onDelete(abbreviation)}
        />
      }
      onPress={() => onEdit(abbreviation)}
    />
  );
}

export default function AbbreviationsScreen() {
  const dispatch = useDispatch();
  const projectId = useSelector(selectActiveProject).id;
  const abbreviations = useSelector(state =>
    selectAbbreviations(state, projectId),
  );
  const formSheet = useDisclosure();
  const deleteDialog = useDisclosure();

  return (
    <StackScreen title="Abbreviations">
      {abbreviations.length === 0 ? (
        <EmptyState
          icon="lightning-bolt-outline"
          title="No abbreviations yet"
          message="Make “pb” stand for “plane overhead, bad”, and a note takes three keys."
        />
      ) : (
        <ScrollContent>
          <Section footnote="In a note, type a shortcut and a space. Capitals count.">
            <Card>
              {abbreviations.map(abbreviation => (
                <AbbreviationRow
                  key={abbreviation.id}
                  abbreviation={abbreviation}
                  onEdit={formSheet.openWith}
                  onDelete={deleteDialog.openWith}
                />
              ))}
            </Card>
          </Section>
        </ScrollContent>
      )}
      <BottomActions>
        <Button
          label="Add abbreviation"
          icon="plus"
          variant="primary"
          onPress={formSheet.open}
        />
      </BottomActions>
      <AbbreviationFormSheet
        isVisible={formSheet.isVisible}
        projectId={projectId}
        abbreviation={formSheet.subject}
        onClose={formSheet.close}
      />
      <ConfirmDialog
        isVisible={deleteDialog.isVisible}
        title={`Delete “${deleteDialog.subject?.shortcut}”?`}
        message="Notes already written stay as they are."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() =>
          dispatch(
            removeAbbreviation({
              projectId,
              abbreviationId: deleteDialog.subject.id,
            }),
          )
        }
        onClose={deleteDialog.close}
      />
    </StackScreen>
  );
}
