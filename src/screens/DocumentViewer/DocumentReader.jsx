import {useRef, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useDispatch} from 'react-redux';
import IconButton from '../../components/common/IconButton';
import StackScreen from '../../components/common/StackScreen';
import DeleteDocumentDialog from '../../components/feature/documents/DeleteDocumentDialog';
import DocumentMenu from '../../components/feature/documents/DocumentMenu';
import PageControls from '../../components/feature/documents/PageControls';
import PdfViewer from '../../components/feature/documents/PdfViewer';
import RecorderNotices from '../../components/feature/recorder/RecorderNotices';
import useDisclosure from '../../hooks/useDisclosure';
import useLayout from '../../hooks/useLayout';
import {updateDocument} from '../../stores/slices/documents';
import styles from './DocumentViewer.style';
import GoToPageSheet from './GoToPageSheet';

export default function DocumentReader({document}) {
  const dispatch = useDispatch();
  const {isShort} = useLayout();
  const {width, height} = useWindowDimensions();
  const viewerRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const menu = useDisclosure();
  const deleteDialog = useDisclosure();
  const pageSheet = useDisclosure();
  // In landscape a whole page is too small to read, so the pages scroll at full width.
  const isPaged = height > width;

  const goToPage = page => viewerRef.current.goToPage(page);

  function savePosition(currentPage, pages) {
    setIsLoaded(true);
    dispatch(
      updateDocument({documentId: document.id, changes: {currentPage, pages}}),
    );
  }

  const pageControls = isLoaded && (
    <PageControls
      page={document.currentPage}
      pageCount={document.pages}
      onGoToPage={goToPage}
      onChoosePage={pageSheet.open}
    />
  );

  return (
    <StackScreen
      title={document.title}
      headerActions={
        <>
          {isShort && pageControls}
          <IconButton
            icon="dots-vertical"
            label="Document options"
            onPress={menu.open}
          />
        </>
      }>
      <RecorderNotices />
      <View style={styles.viewer}>
        <PdfViewer
          ref={viewerRef}
          filePath={document.filePath}
          initialPage={document.currentPage}
          isPaged={isPaged}
          recoveryHint="Delete it, then import a new copy."
          recoveryAction={{
            label: 'Delete document',
            icon: 'trash-can-outline',
            variant: 'secondary',
            onPress: deleteDialog.open,
          }}
          onPageChange={savePosition}
        />
      </View>
      {!isShort && <View style={styles.footer}>{pageControls}</View>}
      <GoToPageSheet
        isVisible={pageSheet.isVisible}
        pageCount={document.pages}
        onGoToPage={goToPage}
        onClose={pageSheet.close}
      />
      <DocumentMenu
        isVisible={menu.isVisible}
        document={document}
        onClose={menu.close}
      />
      <DeleteDocumentDialog
        isVisible={deleteDialog.isVisible}
        document={document}
        onClose={deleteDialog.close}
      />
    </StackScreen>
  );
}
