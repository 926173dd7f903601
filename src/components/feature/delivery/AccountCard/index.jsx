import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import useDisclosure from '../../../../hooks/useDisclosure';
import useSettings from '../../../../hooks/useSettings';
import {disconnectAccount} from '../../../../stores/slices/delivery/accountThunks';
import {
  ACCOUNT_STATUS,
  selectAccountStatus,
} from '../../../../stores/slices/delivery/selectors';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import ConfirmDialog from '../../../common/ConfirmDialog';
import ListRow from '../../../common/ListRow';
import StatusLine from '../../../common/StatusLine';
import styles from './style';

/** The account's state, with Disconnect. */
export default function AccountCard() {
  const dispatch = useDispatch();
  const {cloudEmail, serverAddress} = useSettings().settings;
  const status = useSelector(selectAccountStatus);
  const disconnectDialog = useDisclosure();
  const isConnected = status === ACCOUNT_STATUS.connected;

  return (
    <>
      {status === ACCOUNT_STATUS.signedOut ? (
        <Card>
          <ListRow
            icon="cloud-upload-outline"
            title="Reports straight to post"
            subtitle="Upload each day’s PDF to your production’s folder, and share a link that needs no account."
          />
        </Card>
      ) : (
        <Card>
          <ListRow
            icon={isConnected ? 'cloud-check-outline' : 'cloud-lock-outline'}
            title={cloudEmail}
            subtitle={serverAddress}
          />
          <View style={styles.statusRow}>
            <StatusLine
              label={isConnected ? 'Connected' : 'Sign-in expired'}
              dotColor={isConnected ? 'success' : 'warning'}
            />
            <Button
              label="Disconnect"
              variant="link"
              onPress={disconnectDialog.open}
            />
          </View>
        </Card>
      )}
      <ConfirmDialog
        isVisible={disconnectDialog.isVisible}
        title="Disconnect this account?"
        message="Uploaded reports stay in the cloud folder, and their links keep working. You’ll need your password to upload again."
        confirmLabel="Disconnect"
        isDestructive
        onConfirm={() => dispatch(disconnectAccount())}
        onClose={disconnectDialog.close}
      />
    </>
  );
}
