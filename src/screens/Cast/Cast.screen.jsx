import {useDispatch, useSelector} from 'react-redux';
import BottomActions from '../../components/common/BottomActions';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import ScrollContent from '../../components/common/ScrollContent';
import StackScreen from '../../components/common/StackScreen';
import CastFormSheet from '../../components/feature/cast/CastFormSheet';
import CastRow from '../../components/feature/cast/CastRow';
import {getCastPrimaryName} from '../../domain/cast';
import useCast from '../../hooks/useCast';
import useDisclosure from '../../hooks/useDisclosure';
import {removeCastMember} from '../../stores/slices/cast';
import {selectActiveProject} from '../../stores/slices/projects/selectors';

export default function CastScreen() {
  const dispatch = useDispatch();
  const projectId = useSelector(selectActiveProject).id;
  const {availableCast} = useCast(projectId);
  const formSheet = useDisclosure();
  const removeDialog = useDisclosure();

  return (
    <StackScreen title="Cast">
      {availableCast.length === 0 ? (
        <EmptyState
          icon="account-multiple-outline"
          title="No cast yet"
          message="Add the cast once. Putting someone on a track then takes two taps."
        />
      ) : (
        <ScrollContent>
          <Card>
            {availableCast.map(castMember => (
              <CastRow
                key={castMember.id}
                castMember={castMember}
                action={
                  <IconButton
                    icon="trash-can-outline"
                    color="textSecondary"
                    label={`Remove ${getCastPrimaryName(castMember)}`}
                    onPress={() => removeDialog.openWith(castMember)}
                  />
                }
                onPress={() => formSheet.openWith(castMember)}
              />
            ))}
          </Card>
        </ScrollContent>
      )}
      <BottomActions>
        <Button
          label="Add cast member"
          icon="plus"
          variant="primary"
          onPress={formSheet.open}
        />
      </BottomActions>
      <CastFormSheet
        isVisible={formSheet.isVisible}
        projectId={projectId}
        castMember={formSheet.subject}
        onClose={formSheet.close}
      />
      {removeDialog.subject && (
        <ConfirmDialog
          isVisible={removeDialog.isVisible}
          title={`Remove ${getCastPrimaryName(removeDialog.subject)}?`}
          message="They leave the cast list and the track template. Takes already logged, and their reports, keep the name."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() =>
            dispatch(
              removeCastMember({
                projectId,
                castMemberId: removeDialog.subject.id,
              }),
            )
          }
          onClose={removeDialog.close}
        />
      )}
    </StackScreen>
  );
}
