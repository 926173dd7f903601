import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Banner from '../../components/common/Banner';
import Card from '../../components/common/Card';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import ListRow from '../../components/common/ListRow';
import ScrollContent from '../../components/common/ScrollContent';
import StackScreen from '../../components/common/StackScreen';
import SwitchRow from '../../components/common/SwitchRow';
import {CONNECTION} from '../../constants/recorder';
import useDisclosure from '../../hooks/useDisclosure';
import useRecorderConnection from '../../hooks/useRecorderConnection';
import useSettings from '../../hooks/useSettings';
import {selectIsRecording} from '../../stores/slices/recorder/selectors';
import DeviceSettings from './DeviceSettings';

export default function RecorderSettingsScreen() {
  const navigation = useNavigation();
  const {settings, saveSettings} = useSettings();
  const {bridge, connection, recorder, disconnectBridge} =
    useRecorderConnection();
  const isRecording = useSelector(selectIsRecording);
  const disconnectDialog = useDisclosure();

  function disconnectAndClose() {
    disconnectBridge();
    navigation.goBack();
  }

  return (
    <StackScreen title="Recorder settings">
      <ScrollContent>
        {connection === CONNECTION.reconnecting && (
          <Banner icon="bluetooth-connect" message="Reconnecting…" />
        )}
        {recorder ? (
          <DeviceSettings recorder={recorder} isRecording={isRecording} />
        ) : (
          <Banner
            tone="error"
            icon="link-variant-off"
            message="Recorder disconnected"
          />
        )}
        <Card>
          <SwitchRow
            icon="playlist-plus"
            title="Log takes automatically"
            subtitle="Adds a take whenever the recorder starts"
            value={settings.isAutoLogEnabled}
            onValueChange={isAutoLogEnabled => saveSettings({isAutoLogEnabled})}
          />
          <ListRow
            icon="link-variant-off"
            title="Disconnect"
            subtitle={bridge?.name}
            isDestructive
            onPress={isRecording ? disconnectDialog.open : disconnectAndClose}
          />
        </Card>
      </ScrollContent>
      <ConfirmDialog
        isVisible={disconnectDialog.isVisible}
        title="Disconnect while recording?"
        message="The recorder keeps rolling, and you’ll have to stop it on the recorder itself."
        confirmLabel="Disconnect"
        isDestructive
        onConfirm={disconnectAndClose}
        onClose={disconnectDialog.close}
      />
    </StackScreen>
  );
}
