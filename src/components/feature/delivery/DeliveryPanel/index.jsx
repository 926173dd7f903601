import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useActiveProject from '../../../../hooks/useActiveProject';
import useDisclosure from '../../../../hooks/useDisclosure';
import useLayout from '../../../../hooks/useLayout';
import useReportDelivery from '../../../../hooks/useReportDelivery';
import Button from '../../../common/Button';
import IconButton from '../../../common/IconButton';
import RecipientSheet from '../RecipientSheet';
import UploadStatus from '../UploadStatus';
import styles from './style';

/** The Report preview's mail and upload actions, below the pages or in a column beside them. */
export default function DeliveryPanel({dayId}) {
  const {project} = useActiveProject();
  const {isShort, isSplitView} = useLayout();
  const insets = useSafeAreaInsets();
  const delivery = useReportDelivery(dayId);
  const recipientSheet = useDisclosure();
  const isBesidePages = isShort || isSplitView;
  // Continues the panel's surface under the home indicator.
  const insetStyle = {
    marginBottom: -insets.bottom,
    paddingBottom: insets.bottom,
  };

  return (
    <View style={[styles.panel, isBesidePages ? styles.sidePanel : insetStyle]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          isShort && styles.shortContent,
        ]}>
        <UploadStatus delivery={delivery} />
        <View style={styles.row}>
          <Button
            label="Send by mail"
            detail={project.mailRecipient}
            icon="email-outline"
            variant="primary"
            isLoading={delivery.isOpeningMail}
            style={styles.action}
            onPress={delivery.openMail}
          />
          <IconButton
            icon="account-edit-outline"
            label="Mail recipient"
            style={styles.option}
            onPress={recipientSheet.open}
          />
        </View>
        <View style={styles.row}>
          <Button
            label="Upload to cloud folder"
            icon="cloud-upload-outline"
            isDisabled={delivery.isUploading}
            style={styles.action}
            onPress={delivery.startUpload}
          />
          <IconButton
            icon="cloud-cog-outline"
            label="Cloud account"
            style={styles.option}
            onPress={delivery.openAccount}
          />
        </View>
      </ScrollView>
      <RecipientSheet
        project={project}
        isVisible={recipientSheet.isVisible}
        onClose={recipientSheet.close}
      />
    </View>
  );
}
